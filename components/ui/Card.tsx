import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface CardProps {
  children: ReactNode;
  /** Draws a line between consecutive children. */
  hasDividers?: boolean;
  className?: string;
}

export function Card({ children, hasDividers = false, className = '' }: CardProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card border border-divider bg-card ${className}`}>
      {hasDividers ? insertDividers(children) : children}
    </View>
  );
}

function insertDividers(children: ReactNode): ReactNode[] {
  return Children.toArray(children).flatMap((child, index) =>
    index === 0 ? [child] : [<View key={`divider-${index}`} className="h-px bg-divider" />, child],
  );
}
