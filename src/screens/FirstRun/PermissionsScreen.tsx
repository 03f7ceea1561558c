import { Button } from '~/components/controls/Button';
import { ListGroup } from '~/components/lists/ListGroup';
import { PermissionRow } from '~/components/permissions/PermissionRow';
import { FIRST_RUN_PERMISSIONS, presentPermissionsStep } from '~/features/firstRun/presentation';
import { useLocalizer } from '~/hooks/useLocalizer';
import type { RootScreenProps } from '~/navigation/routes';
import { usePhoneState } from '~/state/phoneContext';
import { StepLayout } from './StepLayout';

export function PermissionsScreen({ navigation, route }: RootScreenProps<'Permissions'>) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const permissions = usePhoneState((state) => state.watchStatus?.permissions ?? null);
  const { body, isHeartRateMissing } = presentPermissionsStep(permissions, localizer);

  return (
    <StepLayout
      step={route.name}
      title={t('firstRun.permissions.title')}
      body={body}
      action={
        <Button
          label={t(isHeartRateMissing ? 'firstRun.permissions.skip' : 'firstRun.continue')}
          variant={isHeartRateMissing ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('InitialLimit')}
        />
      }
    >
      <ListGroup>
        {FIRST_RUN_PERMISSIONS.map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </ListGroup>
    </StepLayout>
  );
}
