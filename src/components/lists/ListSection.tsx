import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '~/theme/tokens';
import { AppText } from '../primitives/AppText';
import { ListGroup } from './ListGroup';
import { SectionHeader } from './SectionHeader';

interface ListSectionProps {
  title: string;
  /** Shown under the rows. */
  note?: string;
  children: ReactNode;
}

/** A titled group of rows. */
export function ListSection({ title, note, children }: ListSectionProps) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
      {note !== undefined && (
        <AppText variant="secondary" color="textMuted" style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.xxs, paddingHorizontal: spacing.xxs },
});
