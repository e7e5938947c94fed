import { Fragment, type PropsWithChildren, type ReactElement } from "react";

import {
  ActiveString,
  Arrow,
  Box,
  Cutters,
  Disc,
  type DrawingProps,
  getStringRows,
  Shape,
  Stroke,
} from "./parts";

/** `children` is the bass string, which leaves the nut at y 65 for the post at 140, 60. */
function Headstock({ stringCount, children }: PropsWithChildren<DrawingProps>): ReactElement {
  const posts = getStringRows(stringCount, 50).map((nutY, index) => {
    const side = nutY < 90 ? -1 : 1;
    const rank = Math.min(index, stringCount - 1 - index);
    return { nutY, side, x: 140 + (330 / stringCount) * rank };
  });

  return (
    <>
      {posts.map(({ nutY, side, x }) => (
        <Fragment key={nutY}>
          <Stroke d={`M${x} 90v${60 * side}`} width={5} />
          <Box bounds={[x - 14, 82 + 64 * side, 28, 16]} radius={8} material="metal" />
        </Fragment>
      ))}
      <Shape
        d="M70 59C92 59 98 44 116 43L282 39Q298 90 282 141L116 137C98 136 92 121 70 121Z"
        material="wood"
      />
      <Box bounds={[-4, 59, 72, 62]} radius={0} material="darkWood" />
      <Stroke d="M18 60V120" width={2.5} />
      <Box bounds={[65, 58, 7, 64]} material="bone" />
      {posts.slice(1).map(({ nutY, side, x }) => (
        <Stroke key={nutY} d={`M0 ${nutY}H70L${x} ${90 + 25 * side}`} />
      ))}
      {posts.map(({ nutY, side, x }) => (
        <Fragment key={nutY}>
          <Disc center={[x, 90 + 30 * side]} radius={9} material="metal" />
          <Disc center={[x, 90 + 30 * side]} radius={4.5} material="metal" />
        </Fragment>
      ))}
      {children}
    </>
  );
}

export function LoosenDrawing(props: DrawingProps): ReactElement {
  return (
    <Headstock {...props}>
      <ActiveString isOld d="M0 52C20 34 42 42 56 56S84 66 98 58S122 68 140 67A7 7 0 1 0 133 59" />
      <Arrow from={[116, 20]} via={[140, -4]} to={[165, 20]} />
    </Headstock>
  );
}

export function MeasureSlackDrawing(props: DrawingProps): ReactElement {
  return (
    <Headstock {...props}>
      <ActiveString d="M0 64C26 62 36 34 62 34S104 62 140 60L226 55C256 52 280 36 304 16" />
      <Arrow from={[196, 78]} to={[144, 78]} />
      <Arrow from={[62, 26]} to={[62, 8]} />
    </Headstock>
  );
}

/** A post from the side. Its hole is at 190, 62. */
function Post({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Box bounds={[-4, 138, 328, 46]} material="wood" />
      <Box bounds={[152, 131, 76, 7]} material="metal" />
      <Box bounds={[162, 119, 56, 12]} material="metal" />
      <Shape
        d="M173 119V104C177 92 177 66 173 52V44Q190 32 207 44V52C203 66 203 92 207 104V119Z"
        material="metal"
      />
      <Disc center={[190, 62]} radius={6} material="hole" />
      <ActiveString width={6} d="M174 77Q192 80 206 72" />
      <ActiveString width={6} d="M174 87Q192 90 206 82" />
      <ActiveString width={6} d="M0 84L176 98Q194 99 207 92" />
      {children}
    </>
  );
}

export function WindDrawing(): ReactElement {
  return (
    <Post>
      <ActiveString width={6} d="M190 62L216 56L238 16" />
      <Arrow from={[244, 62]} to={[244, 110]} />
      <Arrow from={[84, 44]} to={[84, 78]} />
    </Post>
  );
}

export function TrimDrawing(): ReactElement {
  return (
    <Post>
      <ActiveString width={6} d="M190 62L216 56L224 42" />
      <Stroke d="M231 30L246 4" color="inTune" width={3} isDashed />
      <Cutters transform="translate(247 48) rotate(-60)" />
    </Post>
  );
}

export function CutToLengthDrawing(): ReactElement {
  return (
    <>
      <Shape d="M-4 132H196Q220 132 220 156V184H-4Z" material="wood" />
      <Box bounds={[48, 124, 68, 8]} material="metal" />
      <Shape
        d="M62 124C68 104 68 88 62 68H77V92H87V68H102C96 88 96 104 102 124Z"
        material="metal"
      />
      <ActiveString width={6} d="M0 56H232V84" />
      <Stroke d="M232 104V170" color="inTune" width={3} isDashed />
      <Arrow from={[150, 32]} to={[84, 32]} />
      <Arrow from={[150, 32]} to={[230, 32]} />
      <Stroke d="M82 20V46M232 20V46" />
      <Cutters transform="translate(254 96) rotate(-80)" />
    </>
  );
}

export function TieRollerDrawing(): ReactElement {
  return (
    <>
      <Box bounds={[-4, 22, 328, 136]} material="wood" />
      <Box bounds={[44, 48, 320, 84]} radius={42} material="hole" />
      <Box bounds={[110, 14, 214, 8]} material="metal" />
      <Box bounds={[160, 48, 44, 84]} radius={0} material="bone" />
      <Disc center={[182, 78]} radius={6} material="hole" />
      <ActiveString width={5} d="M182 78C170 66 146 62 146 76S176 92 222 62" />
      <ActiveString width={5} d="M160 91Q182 96 204 88" />
      <ActiveString width={5} d="M160 100Q182 105 204 97" />
      <ActiveString width={5} d="M0 104L166 111Q188 112 204 106" />
      <Arrow from={[226, 108]} via={[252, 84]} to={[278, 108]} />
    </>
  );
}

function LockingNut({ stringCount }: DrawingProps): ReactElement {
  return (
    <>
      <Shape d="M170 40C220 40 230 20 324 18V162C230 160 220 140 170 140Z" material="wood" />
      <Box bounds={[-4, 40, 156, 100]} radius={0} material="darkWood" />
      <Stroke d="M56 41V139" width={3} />
      <Box bounds={[148, 38, 44, 104]} material="metal" />
      {getStringRows(stringCount, 80).map((y) => (
        <Stroke key={y} d={`M0 ${y}H320`} color="metalHighlight" />
      ))}
      {[58, 90, 122].map((y) => (
        <Fragment key={y}>
          <Box bounds={[156, y - 14, 28, 28]} radius={5} material="accent" />
          <Disc center={[170, y]} radius={8} material="metal" />
          <Shape d={`M166 ${y}l2 -3.5h4l2 3.5l-2 3.5h-4Z`} material="hole" />
        </Fragment>
      ))}
      <Stroke d="M170 58L176 48L256 62" color="label" width={6} />
    </>
  );
}

export function UnlockNutDrawing(props: DrawingProps): ReactElement {
  return (
    <>
      <LockingNut {...props} />
      <Arrow from={[200, 26]} via={[170, 2]} to={[138, 28]} />
    </>
  );
}

export function LockNutDrawing(props: DrawingProps): ReactElement {
  return (
    <>
      <LockingNut {...props} />
      <Arrow from={[138, 28]} via={[170, 2]} to={[200, 26]} />
    </>
  );
}
