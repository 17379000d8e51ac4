import { StyleSheet } from 'react-native';

import Row from '../layout/Row';
import Stack from '../layout/Stack';
import AppText from './AppText';
import HintText from './HintText';
import NameBadge from './NameBadge';

const PersonHeader = ({ name, details, trailing }) => (
    <Row gap="md">
        <NameBadge name={name} isLarge />
        <Stack gap={null} isFlexible>
            <Row isWrapping>
                <AppText role="heading" variant="title" isCompact style={styles.name}>
                    {name}
                </AppText>
                {trailing}
            </Row>
            <HintText>{details}</HintText>
        </Stack>
    </Row>
);

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });

export default PersonHeader;
