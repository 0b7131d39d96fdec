// React DOM renders SVG itself. The components of react-native-svg would resolve styles and handlers for each shape.
export const Circle = "circle";
export const Line = "line";
export const Path = "path";
export const Polygon = "polygon";
export const Polyline = "polyline";
export const Rect = "rect";
export const Svg = "svg";
export const SvgText = "text";
