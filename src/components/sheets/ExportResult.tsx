import { formatFileSize } from '~/features/exportLog/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { ExportedFile } from '~/state/exportRunner';
import { Button } from '../controls/Button';
import { OutcomeMessage } from './OutcomeMessage';

interface ExportResultProps {
  file: ExportedFile;
  isSharing: boolean;
  onShare: () => void;
  onClose: () => void;
}

/** Android does not report whether the user sent the file, so this says only that it is ready. */
export function ExportResult({ file, isSharing, onShare, onClose }: ExportResultProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const size = formatFileSize(file.byteCount, localizer);
  return (
    <>
      <OutcomeMessage
        icon="document-text-outline"
        title={t('exportLog.ready')}
        body={t('exportLog.fileDetail', { fileName: file.fileName, size })}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('exportLog.shareAgain')}
        disabled={isSharing}
        onPress={onShare}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
