import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../src/theme';

/** Provides `scrollToView(view)`, with which an invalid field brings itself into sight. */
export const ScrollContext = createContext(null);

const ScrollBody = ({ gap = 'md', hasBottomInset = true, contentStyle, children }) => {
    const insets = useSafeAreaInsets();
    const scrollRef = useRef(null);
    const contentRef = useRef(null);

    const scrollToView = useCallback((view) => {
        view.measureLayout(contentRef.current, (_left, top) =>
            scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.lg) }),
        );
    }, []);

    return (
        <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
                styles.container,
                hasBottomInset && { paddingBottom: insets.bottom },
            ]}
        >
            <View
                ref={contentRef}
                collapsable={false}
                style={[styles.content, { gap: SPACING[gap] }, contentStyle]}
            >
                <ScrollContext value={scrollToView}>{children}</ScrollContext>
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
    content: { flexGrow: 1, padding: SPACING.lg },
});

export default ScrollBody;
