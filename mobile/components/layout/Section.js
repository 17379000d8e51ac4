import { StyleSheet } from 'react-native';

import { SPACING } from '../../src/theme';
import AppText from '../display/AppText';
import Stack from './Stack';

const Section = ({ title, children }) => (
    <Stack gap="sm">
        <AppText role="heading" variant="label" color="onSurfaceVariant" style={styles.title}>
            {title}
        </AppText>
        {children}
    </Stack>
);

const styles = StyleSheet.create({
    title: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs, textTransform: 'uppercase' },
});

export default Section;
