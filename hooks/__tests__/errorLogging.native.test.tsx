import { act, renderHook } from "@testing-library/react-native";
import { createAppContext } from "@/store/appContext";
import { FakeLogger } from "@/test/FakeLogger";
import { useAction } from "../useAction";
import { StoreContext } from "../useAppState";
import { useQuery } from "../useQuery";

const error = new TypeError("undefined is not a function");

async function throwTypeError() {
  throw error;
}

function renderWithLogger(useHook) {
  const context = createAppContext({ logger: new FakeLogger() });
  const wrapper = ({ children }) => <StoreContext value={context}>{children}</StoreContext>;
  return { ...renderHook(useHook, { wrapper }), ...context.services };
}

test("a failed action is logged under its name, and the user gets a message", async () => {
  const { result, logger } = renderWithLogger(() => useAction(throwTypeError));
  await act(() => result.current.run());
  expect(logger.entries).toEqual([{ operation: "useAction(throwTypeError)", error }]);
  expect(result.current.error).toMatch(/a fault in Unlit/);
});

test("a failed query is logged under its name", async () => {
  const { result, logger } = renderWithLogger(() => useQuery(throwTypeError));
  await act(async () => undefined);
  expect(logger.entries).toEqual([{ operation: "useQuery(throwTypeError)", error }]);
  expect(result.current.status).toBe("failed");
});
