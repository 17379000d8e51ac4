import { LIGHT_PALETTE } from '@madang/domain/palettes';

import { toCssVariables } from '../../theme/theme.js';
import classes from './print.module.css';

const LIGHT_VARIABLES = toCssVariables(LIGHT_PALETTE);

/** Content that is printed, and so keeps the light palette in dark mode. */
const Printable = ({ className, children }) => (
    <article className={`${classes.paper} ${className}`} style={LIGHT_VARIABLES}>
        {children}
    </article>
);

export default Printable;
