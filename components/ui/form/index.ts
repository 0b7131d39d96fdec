export { DateTimeInputs } from "./DateTimeInputs";
export { Field } from "./Field";
export { FormScreen } from "./FormScreen";
export { PickerButton } from "./PickerButton";
export { Stepper } from "./Stepper";
export { TemporalInput } from "./TemporalInput";
export { TextField } from "./TextField";
