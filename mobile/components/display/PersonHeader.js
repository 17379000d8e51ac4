import Row from '../layout/Row';
import Stack from '../layout/Stack';
import AppText from './AppText';
import HintText from './HintText';
import NameBadge from './NameBadge';

const PersonHeader = ({ name, details, trailing }) => (
    <Row gap="md">
        <NameBadge name={name} isLarge />
        <Stack gap={null} isFlexible>
            <AppText role="heading" variant="title">
                {name}
            </AppText>
            <HintText>{details}</HintText>
        </Stack>
        {trailing}
    </Row>
);

export default PersonHeader;
