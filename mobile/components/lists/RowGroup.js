import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../src/theme';
import HintText from '../display/HintText';
import Card from '../layout/Card';
import RowDivider from './RowDivider';

/** A card of rows, with a divider between them. A list of unbounded length uses `CardList`. */
const RowGroup = ({ emptyMessage, children }) => {
    const rows = Children.toArray(children);
    return (
        <Card style={styles.card}>
            {rows.length === 0 && (
                <HintText isCentered style={styles.emptyMessage}>
                    {emptyMessage}
                </HintText>
            )}
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <RowDivider />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    emptyMessage: { padding: SPACING.xl },
});

export default RowGroup;
