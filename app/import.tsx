import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { ColumnStep } from '@/components/spreadsheets/ColumnStep';
import { FileStep } from '@/components/spreadsheets/FileStep';
import { PreviewStep } from '@/components/spreadsheets/PreviewStep';
import { ResultStep } from '@/components/spreadsheets/ResultStep';
import type { Sheet, SheetLayout } from '@/domain/spreadsheet/layout';
import type { ImportPreview, ImportResult } from '@/services/spreadsheets/importClients';

type ImportStep =
  | { name: 'file' }
  | { name: 'columns'; sheet: Sheet; layout: SheetLayout }
  | { name: 'preview'; sheet: Sheet; layout: SheetLayout; preview: ImportPreview }
  | { name: 'result'; result: ImportResult };

export default function ImportRoute(): ReactElement {
  const [step, setStep] = useState<ImportStep>({ name: 'file' });

  // Going back returns to the previous step instead of leaving the screen.
  usePreventRemove(step.name === 'columns' || step.name === 'preview', () =>
    setStep(step.name === 'preview' ? { ...step, name: 'columns' } : { name: 'file' }),
  );

  switch (step.name) {
    case 'file':
      return <FileStep onOpen={(sheet, layout) => setStep({ name: 'columns', sheet, layout })} />;
    case 'columns':
      return (
        <ColumnStep
          sheet={step.sheet}
          layout={step.layout}
          onChange={(layout) => setStep({ ...step, layout })}
          onPreview={(preview) => setStep({ ...step, name: 'preview', preview })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          layout={step.layout}
          preview={step.preview}
          onPreview={(preview) => setStep({ ...step, preview })}
          onImported={(result) => setStep({ name: 'result', result })}
        />
      );
    case 'result':
      return <ResultStep result={step.result} onUndone={() => setStep({ name: 'file' })} />;
  }
}
