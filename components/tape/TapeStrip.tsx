import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { Rep } from '@/types/rep';

import { TAPE_HEIGHT, TapeSegment, TICK_PITCH } from './TapeSegment';

const TICKS_PER_SEGMENT = 20;
const SEGMENT_WIDTH = TICKS_PER_SEGMENT * TICK_PITCH;

interface TapeStripProps {
  reps: Rep[];
  selectedIndex: number;
  /** Read by a screen reader in place of the ticks. */
  summary: string;
  onSelect: (rep: Rep) => void;
}

/** The virtualized row of ticks. It scrolls just far enough to keep the selected tick in view. */
export function TapeStrip({
  reps,
  selectedIndex,
  summary,
  onSelect,
}: TapeStripProps): ReactElement {
  const listRef = useRef<FlatList<Rep[]>>(null);
  const scrollOffsetRef = useRef(0);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const segments = useMemo(() => chunk(reps, TICKS_PER_SEGMENT), [reps]);
  const selectedSegmentIndex = Math.floor(selectedIndex / TICKS_PER_SEGMENT);

  const selectedX = selectedIndex * TICK_PITCH;
  const isSelectionLaidOut = viewportWidth > 0 && contentWidth > selectedX + TICK_PITCH / 2;
  useEffect(() => {
    if (!isSelectionLaidOut) return;
    const minOffset = selectedX + TICK_PITCH - viewportWidth;
    const offset = clamp(scrollOffsetRef.current, minOffset, selectedX);
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, [isSelectionLaidOut, selectedX, viewportWidth]);

  return (
    <View accessible role="img" aria-label={summary} style={{ height: TAPE_HEIGHT }}>
      <View className="absolute inset-0 justify-center">
        <View className="h-px bg-border" />
      </View>
      <FlatList
        ref={listRef}
        horizontal
        data={segments}
        initialNumToRender={2}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        getItemLayout={(_, index) => ({
          index,
          offset: index * SEGMENT_WIDTH,
          length: (segments[index]?.length ?? 0) * TICK_PITCH,
        })}
        renderItem={({ item, index }) => (
          <TapeSegment
            reps={item}
            selectedIndex={
              index === selectedSegmentIndex ? selectedIndex % TICKS_PER_SEGMENT : null
            }
            onSelect={onSelect}
          />
        )}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.x;
        }}
      />
    </View>
  );
}
