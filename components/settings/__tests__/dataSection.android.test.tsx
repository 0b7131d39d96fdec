import { screen } from "expo-router/testing-library";
import { parseBackup } from "@/domain/backupFile";
import { pressElement, renderApp } from "@/test/renderApp";
import { launchWithBackup } from "@/test/TestApp";

test("saving to a directory counts as an export unless the picker is cancelled", async () => {
  const app = await launchWithBackup();
  const saveFile = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  app.services.backupFiles.saveFile = saveFile;
  await renderApp(app, "/settings");

  await pressElement(screen.getByText("Save a backup to a folder"));
  expect(screen.getByTestId("last-export")).toHaveTextContent("Not exported yet");
  expect(screen.queryByText("Your backup is saved.")).toBeNull();

  await pressElement(screen.getByText("Save a backup to a folder"));
  expect(screen.getByTestId("last-export")).toHaveTextContent(/^Last export: (4 January|January 4)$/);
  expect(screen.getByText("Your backup is saved.")).toBeOnTheScreen();
  expect(parseBackup(saveFile.mock.lastCall[1]).profile).toEqual(app.data.profile);
});
