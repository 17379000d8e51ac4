import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useStyles } from '../../src/theme';
import Stack from '../layout/Stack';
import RowDivider from './RowDivider';

/**
 * A virtualized list that draws each of `sections`, `{ key, data }`, as a card of rows. `items` is
 * shorthand for one section. Each item has an `id`. `emptyState` is shown when there are none.
 */
const CardList = ({
    items,
    sections = [{ key: 'items', data: items }],
    renderRow,
    renderSectionHeader,
    header,
    emptyState,
    onEndReached,
}) => {
    const styles = useStyles(createStyles);
    const insets = useSafeAreaInsets();

    const renderItem = ({ item, index, section }) => {
        const isLast = index === section.data.length - 1;
        return (
            <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
                {renderRow(item)}
                {!isLast && <RowDivider />}
            </View>
        );
    };

    return (
        <SectionList
            sections={sections.filter(({ data }) => data.length > 0)}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            renderSectionHeader={
                renderSectionHeader &&
                (({ section }) => (
                    <View style={styles.sectionHeader}>{renderSectionHeader(section)}</View>
                ))
            }
            ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
            ListEmptyComponent={emptyState}
            onEndReached={onEndReached}
            initialNumToRender={16}
            stickySectionHeadersEnabled={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xs }]}
        />
    );
};

const createStyles = (colors) => ({
    content: { flexGrow: 1, padding: SPACING.lg },
    header: { marginBottom: SPACING.md },
    sectionHeader: { marginBottom: SPACING.sm },
    row: {
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: colors.outlineVariant,
        backgroundColor: colors.surface,
        overflow: 'hidden',
    },
    firstRow: {
        borderTopWidth: 1,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
    },
    lastRow: {
        marginBottom: SPACING.md,
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
});

export default CardList;
