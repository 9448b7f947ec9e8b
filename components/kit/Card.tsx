import { Children, Fragment, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SHADOW } from '../../lib/theme/tokens';
import { GroupTitle } from './Text';

interface CardProps {
  children: ReactNode;
  /** A pressable card must hold no other control: use a `Row` with `action` for that. */
  onPress?: () => void;
  spokenLabel?: string;
  /** No padding or gap, for content that reaches the edges. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, spokenLabel, flush, className = '' }: CardProps): ReactNode {
  const box = `rounded-card bg-card ${flush ? 'overflow-hidden' : 'gap-3 p-4'} ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      className={`min-h-touch active:bg-well ${box}`}
      style={SHADOW.card}
    >
      {children}
    </Pressable>
  ) : (
    <View className={box} style={SHADOW.card}>
      {children}
    </View>
  );
}

export const Divider = (): ReactNode => <View className="h-px bg-line" />;

/** A card of rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <GroupTitle className="px-1">{title}</GroupTitle>
      {children}
    </View>
  );
}
