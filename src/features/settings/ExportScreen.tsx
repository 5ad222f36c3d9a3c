import { useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Banner, ErrorBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Heading, Text } from "@/components/ui/Text";
import { callServer } from "@/data/callServer";
import { shareExportFile, writeExportFile } from "@/device/exportFile";
import { exportDataCallable, type ExportCursor, type ExportPage } from "@/domain/callables/accounts";
import { AppError } from "@/domain/errors";
import { useAction } from "../forms/useAction";

/** An error thrown by `onProgress` stops the download. */
async function* downloadExport(onProgress: (completedFraction: number) => void): AsyncIterable<string> {
  let cursor: ExportCursor | null = null;
  onProgress(0);
  do {
    const page: ExportPage = await callServer(exportDataCallable, { cursor });
    onProgress(page.completedFraction);
    yield page.text;
    cursor = page.nextCursor;
  } while (cursor);
}

export function ExportScreen(): ReactElement {
  const [completedFraction, setCompletedFraction] = useState(0);
  const [isFileReady, setIsFileReady] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportProgress(fraction: number): void {
    if (!isMountedRef.current) throw new AppError("conflict", "The export was stopped.");
    setCompletedFraction(fraction);
  }

  const dataExport = useAction(async () => {
    if (!isFileReady) await writeExportFile(downloadExport(reportProgress));
    setIsFileReady(true);
    await shareExportFile();
  });

  const footer = (
    <>
      <ErrorBanner message={dataExport.error} />
      {isFileReady && <Banner tone="good" announcesOnMount message="Your file is ready." />}
      {dataExport.isRunning && !isFileReady && (
        <>
          <Text variant="detail" color="soft">
            Gathering your data. Keep this screen open.
          </Text>
          <ProgressBar fraction={completedFraction} label="Export progress" />
        </>
      )}
      <Button
        label={isFileReady ? "Save the file again" : "Export my data"}
        isBusy={dataExport.isRunning}
        onPress={dataExport.run}
      />
    </>
  );
  return (
    <Screen title="Export my data" footer={footer}>
      <Heading variant="title">Everything in one file</Heading>
      <Text color="soft">
        You get a JSON file to keep or take elsewhere. Years of history can take a few minutes.
      </Text>
      <View>
        <Row
          icon="account-outline"
          title="Your account"
          subtitle="Profile, preferences, notices and feedback."
        />
        <Row
          icon="dog"
          title="Dogs and their histories"
          subtitle="Plans, logs, questions, skills and recaps."
        />
        <Row
          icon="book-open-variant"
          title="Your training work"
          subtitle="Methodology, programs, clients and session notes."
        />
      </View>
    </Screen>
  );
}
