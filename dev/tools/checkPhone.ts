// npm run check:phone   all that can be checked of the two phone builds without their SDKs
import { buildReleaseBundle, bundleProblems, PLATFORMS } from './phone/bundle';
import { autolinkingProblems, codegenProblems } from './phone/nativeLibraries';
import { xcodeProblems, xmlProblems } from './phone/nativeProjects';

function report(check: string, problems: string[]) {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${check}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}

report('ios: the files of the Xcode project', xcodeProblems());
for (const platform of PLATFORMS) {
  report(`${platform}: XML files`, xmlProblems(platform));
  report(`${platform}: autolinking`, await autolinkingProblems(platform));
  report(`${platform}: codegen`, await codegenProblems(platform));

  const bundle = await buildReleaseBundle(platform);
  const bytes = bundle.hermesBytes.toLocaleString('en');
  report(`${platform}: release bundle, ${bytes} bytes of Hermes bytecode`, bundleProblems(bundle));
}
