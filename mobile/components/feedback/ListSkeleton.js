import { View } from 'react-native';

import { useText } from '../../src/hooks/useText';
import { RADII, SPACING, useStyles } from '../../src/theme';
import Row from '../layout/Row';
import Stack from '../layout/Stack';
import RowGroup from '../lists/RowGroup';

const TITLE_WIDTH_PERCENTS = [55, 40, 62, 48];

const ListSkeleton = ({ isInline }) => {
    const { t } = useText();
    const styles = useStyles(createStyles);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={!isInline && styles.page}
        >
            <RowGroup>
                {TITLE_WIDTH_PERCENTS.map((widthPercent) => (
                    <Row key={widthPercent} gap="md" style={styles.row}>
                        <View style={[styles.shape, styles.avatar]} />
                        <Stack gap="sm" isFlexible>
                            <View
                                style={[styles.shape, styles.title, { width: `${widthPercent}%` }]}
                            />
                            <View
                                style={[
                                    styles.shape,
                                    styles.subtitle,
                                    { width: `${widthPercent + 20}%` },
                                ]}
                            />
                        </Stack>
                    </Row>
                ))}
            </RowGroup>
        </View>
    );
};

const createStyles = (colors) => ({
    page: { flex: 1, padding: SPACING.lg },
    row: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
    shape: { borderRadius: RADII.round, backgroundColor: colors.neutralContainer },
    avatar: { width: 44, height: 44 },
    title: { height: 14 },
    subtitle: { height: 10 },
});

export default ListSkeleton;
