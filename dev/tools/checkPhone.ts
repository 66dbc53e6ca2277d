// npm run check:phone   all that can be checked of the two phone builds without their SDKs
import { buildReleaseBundle, findBundleProblems, PLATFORMS } from './phone/bundle';
import {
  findAutolinkingProblems,
  findCliProblems,
  findCodegenProblems,
} from './phone/nativeLibraries';
import { findXcodeProblems, findXmlProblems } from './phone/nativeProjects';
import { findBrokenRules } from './phone/projectRules';

function report(check: string, problems: string[]) {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${check}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

report('ios: the files of the Xcode project', findXcodeProblems());
report('ios: the community CLI', findCliProblems());
for (const platform of PLATFORMS) {
  report(`${platform}: XML files`, findXmlProblems(platform));
  report(`${platform}: launch, permissions and backup`, findBrokenRules(platform));
  report(`${platform}: autolinking`, await findAutolinkingProblems(platform));
  report(`${platform}: codegen`, await findCodegenProblems(platform));

  const bundle = await buildReleaseBundle(platform);
  const bytes = bundle.hermesBytes.toLocaleString('en');
  report(
    `${platform}: release bundle, ${bytes} bytes of Hermes bytecode`,
    findBundleProblems(bundle),
  );
}
