// Metro compiles global.css into NativeWind's registry; in Jest, native-styles.ts does.
module.exports = {process: () => ({code: ''})};
