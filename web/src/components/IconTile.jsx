import { ThemeIcon } from '@mantine/core';

import Icon from './Icon.jsx';

const IconTile = ({ path, size = 44, ...props }) => (
    <ThemeIcon variant="light" size={size} {...props}>
        <Icon path={path} size={size / 2} />
    </ThemeIcon>
);

export default IconTile;
