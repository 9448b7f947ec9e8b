import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Option } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

/** How much of the segment before the chosen one stays in view when the strip scrolls. */
const PEEK = 48;
/** Hiding this little hides only padding. */
const SLACK = 12;

/** A strip of sub-tabs that shares the width, and scrolls sideways when its words do not fit. */
export function Segments<Value extends string>(segments: SegmentsProps<Value>): ReactNode {
  const { label, options, value, onChange, className = '' } = segments;
  const strip = useRef<ScrollView>(null);
  // Kept out of state, so that a strip that fits is drawn once.
  const sizes = useRef({ shown: 0, whole: 0, passed: 0 });
  const offsets = useRef(new Map<Value, number>());
  const [overflows, setOverflows] = useState(false);
  const [hasMore, setHasMore] = useState(false);

  function measure(size: Partial<typeof sizes.current>): void {
    const { shown, whole, passed } = Object.assign(sizes.current, size);
    setOverflows(shown > 0 && whole > shown + 1);
    setHasMore(shown > 0 && whole - passed - shown > SLACK);
  }

  function reveal(offset = 0): void {
    strip.current?.scrollTo({ x: Math.max(offset - PEEK, 0) });
  }

  function place(option: Value, offset: number): void {
    offsets.current.set(option, offset);
    if (overflows && option === value) reveal(offset);
  }

  useEffect(() => {
    if (overflows) reveal(offsets.current.get(value));
  }, [overflows, value]);

  return (
    <View className={`overflow-hidden rounded-full bg-primary-soft ${className}`}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => measure({ shown: nativeEvent.layout.width })}
        onContentSizeChange={(whole) => measure({ whole })}
        onScroll={({ nativeEvent }) => measure({ passed: nativeEvent.contentOffset.x })}
      >
        <View role="tablist" aria-label={label} className="grow flex-row p-1">
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              hitSlop={4}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => place(option.value, nativeEvent.layout.x)}
              className={`min-h-11 grow items-center justify-center rounded-full px-2.5 active:opacity-70 ${option.value === value ? 'bg-primary' : ''}`}
            >
              <Text size="caption" bold color={option.value === value ? 'onPrimary' : 'primary'}>
                {option.label}
              </Text>
            </Pressable>
          ))}
        </View>
      </ScrollView>
      {hasMore && (
        // The strip can be cut exactly between two words, and would then look complete.
        <View pointerEvents="none" className="absolute inset-y-0 right-0 justify-center bg-primary-soft pr-0.5">
          <Icon name="chevron-forward" size="small" />
        </View>
      )}
    </View>
  );
}
