import { View } from 'react-native';
import type { IconName } from '~/theme/icons';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

interface InfoRowProps {
  icon: IconName;
  title: string;
  body: string;
}

/** A row that only explains. Screen readers read it as one item. */
export function InfoRow({ icon, title, body }: InfoRowProps) {
  return (
    <View accessible>
      <ListRow
        title={title}
        titleWeight="semibold"
        subtitle={body}
        leading={<IconBadge icon={icon} />}
      />
    </View>
  );
}
