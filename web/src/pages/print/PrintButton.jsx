import { Button } from '@mantine/core';
import { mdiPrinterOutline } from '@mdi/js';

import Icon from '../../components/Icon.jsx';

const PrintButton = ({ children }) => (
    <Button leftSection={<Icon path={mdiPrinterOutline} />} onClick={() => window.print()}>
        {children}
    </Button>
);

export default PrintButton;
