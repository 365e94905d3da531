import { formatCount, joinDetails } from '../domain/common/text';
import { VEHICLE_COLORS } from '../domain/vehicles/vehicle';
import type { ReportProgress, TaskMonitor } from '../lib/taskMonitor';
import type { ImportAnswers, Question } from './importAnswers';
import { createFileParser, type ParsedFile } from './parseSourceFile';
import { indexEntries } from './plan/duplicates';
import { groupFills, inferFuelType } from './plan/fuelTypes';
import { resolveUnits, type ImportUnits } from './plan/importUnits';
import { createVehicleDetails, findTarget, type ImportContext, type Target } from './plan/targetVehicle';
import { planVehicleImport, type VehiclePlan } from './plan/vehiclePlan';
import { createVehicleQuestion, findConflict } from './plan/vehicleQuestion';
import { createRowReporter } from './rowProgress';
import { countSourceRows, type SourceFile } from './sourceFile';

/** A first preview visits each row about this many times: for its date, its numbers, its values, and thrice in the plan. */
const ROW_PASS_COUNT = 6;

/** Everything that importing a file with `answers` would do. */
export interface ImportPreview extends ParsedFile {
  answers: ImportAnswers;
  /** The sheets that can be imported. It has one item for a CSV file. */
  sheetChoices: Question['choices'];
  units: ImportUnits;
  /** One for each vehicle of the file. */
  plans: VehiclePlan[];
}

export type Previewer = (answers: ImportAnswers, monitor: TaskMonitor) => Promise<ImportPreview>;

/** Choosing a sheet discards the other answers, since they describe the columns and values of another sheet. */
function listSheetChoices(files: SourceFile[]): Question['choices'] {
  return files.map((file, sheetIndex) => ({
    label: file.sheetName ?? '',
    caption: joinDetails([file.tables[0]?.rows[0]?.vehicleName, formatCount(countSourceRows(file), 'row')]),
    answers: { sheetIndex },
  }));
}

async function planImport(
  file: ParsedFile,
  targets: Target[],
  answers: ImportAnswers,
  { histories, settings, today }: ImportContext,
  reportRows: ReportProgress,
): Promise<Pick<ImportPreview, 'units' | 'plans'>> {
  const vehicle = targets.find(({ history }) => history)?.history?.vehicle;
  const units = resolveUnits(file, answers, { vehicle, settings });
  const plans: VehiclePlan[] = [];
  for (const { source, history } of targets) {
    const fillGroups = groupFills(source.rows, units);
    const target =
      history?.vehicle ??
      createVehicleDetails(source, {
        vehicleFields: file.vehicleFields,
        color: VEHICLE_COLORS[(histories.length + plans.length) % VEHICLE_COLORS.length] ?? VEHICLE_COLORS[0],
        fuelType: inferFuelType(fillGroups),
        units,
        today,
      });
    plans.push(await planVehicleImport(source, { target, fillGroups, history, units, today }, reportRows));
  }
  return { units, plans };
}

/** Returns a function that previews one of `files`. It keeps the work that a later answer does not affect. */
export function createPreviewer(files: SourceFile[], context: ImportContext): Previewer {
  const fileParsers = files.map((file) => createFileParser(file, context.today));
  const sheetChoices = listSheetChoices(files);
  const vehicles = context.histories.map(({ vehicle }) => vehicle);
  const histories = context.histories.map((history) => ({
    ...history,
    entryIndex: indexEntries(history.entries),
  }));

  return async (answers, monitor) => {
    const { sheetIndex = 0 } = answers;
    const [sourceFile, parseFile] = [files[sheetIndex], fileParsers[sheetIndex]];
    if (!sourceFile || !parseFile)
      throw new RangeError(`sheetIndex must be below ${files.length}, received ${sheetIndex}`);
    const reportRows = createRowReporter(monitor, ROW_PASS_COUNT * countSourceRows(sourceFile));
    const file = await parseFile(answers, reportRows);

    const likelyTargets = file.sourceVehicles.map((source) =>
      findTarget(source, file, answers, { ...context, histories }),
    );
    const likelyPlan = await planImport(file, likelyTargets, answers, context, reportRows);
    // Rows that do not fit their likely vehicle go to a new one, until the owner says where they belong.
    const targets = likelyTargets.map((target, index): Target => {
      const plan = likelyPlan.plans[index];
      const conflict = target.isGuess && plan && findConflict(plan);
      return conflict ? { source: target.source, conflict } : target;
    });
    const hasNewConflict = targets.some((target, index) => target !== likelyTargets[index]);
    const plan = hasNewConflict ? await planImport(file, targets, answers, context, reportRows) : likelyPlan;

    const sheetQuestions: Question[] =
      files.length > 1 && answers.sheetIndex === undefined
        ? [
            {
              prompt: 'Which sheet do you want to import?',
              example: `${files.length} sheets. You can import the others afterwards.`,
              choices: sheetChoices,
            },
          ]
        : [];
    const vehicleQuestions = targets.flatMap(({ source, conflict }) =>
      conflict ? createVehicleQuestion(source.name, conflict, vehicles, answers) : [],
    );
    return {
      ...file,
      ...plan,
      answers,
      sheetChoices,
      questions: [...sheetQuestions, ...file.questions, ...vehicleQuestions],
    };
  };
}
