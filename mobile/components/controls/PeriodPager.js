import { StyleSheet } from 'react-native';

import { useText } from '../../src/hooks/useText';
import { SPACING } from '../../src/theme';
import AppText from '../display/AppText';
import Row from '../layout/Row';
import IconAction from './IconAction';

/** Steps through periods. `unit` is `week` or `month`, and `onStep` receives -1 or 1. */
const PeriodPager = ({ unit, label, isAtStart, onStep }) => {
    const { t } = useText();
    return (
        <Row style={styles.pager}>
            <IconAction
                icon="chevron-left"
                label={t(`common.previous.${unit}`)}
                isDisabled={isAtStart}
                onPress={() => onStep(-1)}
            />
            <AppText variant="bodyBold" isCentered style={styles.label}>
                {label}
            </AppText>
            <IconAction
                icon="chevron-right"
                label={t(`common.following.${unit}`)}
                onPress={() => onStep(1)}
            />
        </Row>
    );
};

const styles = StyleSheet.create({ pager: { margin: -SPACING.sm }, label: { flex: 1 } });

export default PeriodPager;
