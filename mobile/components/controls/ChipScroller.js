import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../src/theme';

/** One line of chips that scrolls to the edges of the screen. */
const ChipScroller = ({ children }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.content}
    >
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    scroller: {
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -SPACING.lg,
        marginVertical: -SPACING.xs,
    },
    content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

export default ChipScroller;
