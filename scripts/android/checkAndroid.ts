/**
 * Checks the Android app as far as that is possible without the Android SDK. It does not compile
 * Kotlin. Arguments select checks by name: `npm run check:android -- manifest resources`.
 */
import { checkAutolinking } from "./checkAutolinking";
import { checkBundle } from "./checkBundle";
import { checkKotlinImports, checkKotlinNames, checkKotlinStyle } from "./checkKotlin";
import { checkManifest } from "./checkManifest";
import { checkResources } from "./checkResources";
import { checkTurboModule } from "./checkTurboModule";

/** Returns one message per problem. */
type Check = () => string[];

const CHECKS: Record<string, Check> = {
  ktlint: checkKotlinStyle,
  imports: checkKotlinImports,
  names: checkKotlinNames,
  resources: checkResources,
  manifest: checkManifest,
  autolinking: checkAutolinking,
  codegen: checkTurboModule,
  bundle: checkBundle,
};

function runCheck(checkName: string): string[] {
  const check = CHECKS[checkName];
  if (!check) return [`no such check; expected one of ${Object.keys(CHECKS).join(", ")}`];
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

const selectedNames = process.argv.slice(2);
for (const checkName of selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS)) {
  const problems = runCheck(checkName);
  console.log(`${problems.length === 0 ? "PASS" : "FAIL"} ${checkName}`);
  problems.forEach((problem) => console.log(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}
