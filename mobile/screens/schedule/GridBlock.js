import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../components';
import { useMembership } from '../../src/hooks/useMembership';
import { useText } from '../../src/hooks/useText';
import { RADII, SPACING, useColors, useToneBackground } from '../../src/theme';
import { getProgramAppearance } from '../../src/theme/programs';

const TITLE_LINE_HEIGHT = 15;

/** One block of `groupOverlappingClasses`: a class's title, or a count with a dot for each class. */
const GridBlock = ({ block, frame, onPress }) => {
    const { t, formatWeekday, formatTimeRange } = useText();
    const { academy } = useMembership();
    const colors = useColors();
    const { classSessions } = block;
    const [firstClass] = classSessions;

    const getTone = ({ program }) => getProgramAppearance(program, academy.programs).tone;
    const isGroup = classSessions.length > 1;
    const isCancelled = classSessions.every(({ cancellation }) => cancellation);
    const tone = isGroup || isCancelled ? 'neutral' : getTone(firstClass);
    const title = isGroup
        ? t('schedule.atOnce', { count: classSessions.length })
        : firstClass.title;
    const labelParts = [
        title,
        formatWeekday(firstClass.weekday),
        formatTimeRange(block),
        isCancelled && t('schedule.cancelled'),
    ];

    return (
        <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            onPress={onPress}
            style={[styles.block, frame, useToneBackground(tone)]}
        >
            <AppText
                variant="captionBold"
                color={tone}
                allowFontScaling={false}
                numberOfLines={Math.max(1, Math.floor(frame.height / TITLE_LINE_HEIGHT))}
                style={isCancelled && styles.cancelled}
            >
                {title}
            </AppText>
            {isGroup && (
                <View style={styles.dots}>
                    {classSessions.map((classSession) => (
                        <View
                            key={classSession.id}
                            style={[styles.dot, { backgroundColor: colors[getTone(classSession)] }]}
                        />
                    ))}
                </View>
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    block: {
        position: 'absolute',
        left: 1,
        right: 1,
        gap: SPACING.xs,
        paddingTop: SPACING.xs,
        paddingLeft: 3,
        paddingRight: 2,
        borderRadius: SPACING.sm,
    },
    cancelled: { textDecorationLine: 'line-through' },
    dots: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
    dot: { width: 6, height: 6, borderRadius: RADII.round },
});

export default GridBlock;
