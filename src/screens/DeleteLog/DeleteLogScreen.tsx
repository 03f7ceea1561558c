import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '~/components/layout/Sheet';
import type { LogScope } from '~/domain/records';
import type { RootScreenProps } from '~/navigation/routes';
import { DeleteConfirmation } from './DeleteConfirmation';
import { DeleteResult } from './DeleteResult';

export function DeleteLogScreen({ route, navigation }: RootScreenProps<'DeleteLog'>) {
  const { t } = useTranslation();
  const [deletedScope, setDeletedScope] = useState<LogScope | null>(null);
  const closeSheet = () => navigation.goBack();

  return (
    <Sheet title={t('log.delete.title')} onClose={closeSheet}>
      {deletedScope ? (
        <DeleteResult scope={deletedScope} onClose={closeSheet} />
      ) : (
        <DeleteConfirmation
          date={route.params.date}
          onDeleted={setDeletedScope}
          onClose={closeSheet}
        />
      )}
    </Sheet>
  );
}
