import { useTranslation } from 'react-i18next';
import { usePhoneRuntime, usePhoneState } from '~/state/phoneContext';
import { IconButton } from '../controls/IconButton';
import { NoticeBar } from './NoticeBar';

/** Reports unreadable data or a failed write until it is dismissed. */
export function StorageProblemBar() {
  const { t } = useTranslation();
  const { dismissStorageProblem } = usePhoneRuntime();
  const problem = usePhoneState((state) => state.storageProblem);
  if (problem === null) return null;

  return (
    <NoticeBar
      icon="warning-outline"
      title={t(`app.storage.${problem}.title`)}
      body={t(`app.storage.${problem}.body`)}
      trailing={
        <IconButton
          icon="close"
          tone="warning"
          label={t('app.dismiss')}
          onPress={dismissStorageProblem}
        />
      }
    />
  );
}
