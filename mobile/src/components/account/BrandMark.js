// The Crewbinder mark, with the paths of assets/mark.svg.
import Svg, { Path } from "react-native-svg";

export function BrandMark({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill={color}>
      <Path d="M47.5 31.5C38 22 23 17 5 16.5Q2 16.5 2 19.5V27Q2 30 5 30.1C16 30.7 25 33 33 37.5 25 35 17.5 34.2 10 34.2Q7 34.2 7 37.2V44Q7 47 10 47.1C19 47.5 26.5 49.5 33 53.5 27 51.8 21 51.2 15 51.2Q12 51.2 12 54.2V67Q12 70 15 70.1C28 70.7 39 75 47.5 83.5Z" />
      <Path d="M52.5 31.5C62 22 77 17 95 16.5Q98 16.5 98 19.5V27Q98 30 95 30.1C84 30.7 75 33 67 37.5 75 35 82.5 34.2 90 34.2Q93 34.2 93 37.2V44Q93 47 90 47.1C81 47.5 73.5 49.5 67 53.5 73 51.8 79 51.2 85 51.2Q88 51.2 88 54.2V67Q88 70 85 70.1C72 70.7 61 75 52.5 83.5Z" />
    </Svg>
  );
}
