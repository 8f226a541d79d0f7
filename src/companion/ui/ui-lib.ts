// The package root would load every component, including those that need the unlinked uilib-native.
// Give these `accessibilityRole`: on iOS, the TouchableOpacity inside them drops `role`.
export { default as Button } from 'react-native-ui-lib/button';
export { default as ListItem } from 'react-native-ui-lib/listItem';
export { default as Switch } from 'react-native-ui-lib/switch';
