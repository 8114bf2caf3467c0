export const APP_ICON: number = require('../../assets/icon.png');
