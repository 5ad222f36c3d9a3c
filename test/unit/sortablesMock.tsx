import { Fragment } from "react";
import { View } from "react-native";

// expo-router's test renderer installs Reanimated's mock, which lacks functions that react-native-sortables calls.

function Grid({ data, keyExtractor, renderItem }) {
  return data.map((item, index) => (
    <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
  ));
}

export default { Grid, Handle: View };
