import { joinDetails } from '@madang/domain/formatters';

export const describeRun = ({ routeName, direction }, t) =>
    joinDetails(routeName, t(`shuttle.directions.${direction}`));
