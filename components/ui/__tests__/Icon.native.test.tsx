import { render, screen } from "@testing-library/react-native";
import { processColor } from "react-native";
import { Palettes } from "@/constants/colors";
import { Icon } from "../Icon";
import { ICONS } from "../icons";

function findHostViews(typePattern) {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === "string" && typePattern.test(type));
}

test("every icon has a native view for each of its shapes", () => {
  for (const [name, { node, size }] of Object.entries(ICONS)) {
    render(<Icon name={name} />);
    const shapeCount = findHostViews(/^RNSVG(?!SvgView|Group)/).length;
    expect({ name, size, shapeCount }).toEqual({ name, size: 24, shapeCount: node.length });
  }
});

test("the shapes inherit the icon's stroke, and no fill", () => {
  render(<Icon name="x" color="primary" />);
  const [group] = findHostViews(/^RNSVGGroup$/);
  expect(group.props).toMatchObject({
    fill: null,
    stroke: { payload: processColor(Palettes.light.primary) },
    propList: expect.arrayContaining(["fill", "stroke", "strokeWidth", "strokeLinecap", "strokeLinejoin"]),
  });
  // `propList` names the attributes that a native shape sets itself. It inherits the others.
  expect(findHostViews(/^RNSVGPath$/).map(({ props }) => props.propList)).toEqual([undefined, undefined]);
});
