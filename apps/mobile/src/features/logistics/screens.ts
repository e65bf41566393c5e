import { ShareLogisticsScreen } from './share-logistics-screen';

export const logisticsScreens = { ShareLogistics: ShareLogisticsScreen };
