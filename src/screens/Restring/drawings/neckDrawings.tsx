import { Fragment, type ReactElement } from "react";
import { G } from "react-native-svg";

import { getPolarPoint } from "@/lib/geometry";
import { createRange } from "@/lib/math";

import {
  ActiveString,
  Arrow,
  BallEnd,
  Box,
  Cutters,
  Disc,
  type DrawingProps,
  getStringRows,
  Shape,
  Stroke,
} from "./parts";

function Cloth({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Shape
        d="M-30 -28Q0 -34 30 -28Q34 -6 30 12L12 30Q-10 33 -30 28Q-34 0 -30 -28Z"
        material="accent"
      />
      <Stroke d="M30 12Q18 10 13 13Q10 20 12 30" color="card" />
      <Stroke d="M2 24L-24 22V-22H24V2" color="card" width={1} isDashed />
    </G>
  );
}

export function PrepareDrawing(): ReactElement {
  return (
    <>
      <Box bounds={[12, 18, 296, 144]} radius={14} material="wood" />
      <Box bounds={[28, 46, 88, 88]} radius={8} material="hole" />
      <ActiveString
        width={2.5}
        d="M100 116L84 119A31 31 0 1 1 102 86A28 28 0 1 1 72 64A25 25 0 1 1 50 100"
      />
      <BallEnd center={[102, 116]} />
      <Cutters transform="translate(156 72)" />
      <Cloth transform="translate(244 66) rotate(8)" />
      <Stroke d="M212 128H250V140" color="metalHighlight" width={6} />
      <Box bounds={[196, 114, 22, 28]} radius={5} material="metal" />
      <Stroke d="M252 140H288" color="label" width={11} />
    </>
  );
}

/** A body from above, with every string from `firstStringIndex` on. */
function Body({
  stringCount,
  hasSoundHole,
  firstStringIndex,
}: DrawingProps & { firstStringIndex: number }): ReactElement {
  const rows = getStringRows(stringCount, 70);

  return (
    <>
      <Shape d="M-4 -4H290C290 20 232 16 236 46V134C232 164 270 160 270 184H-4Z" material="wood" />
      <Box bounds={[212, 46, 112, 88]} material="darkWood" />
      <Stroke d="M228 47V133M247 47V133M267 47V133M288 47V133M310 47V133" width={2} />
      {hasSoundHole ? (
        <Disc center={[154, 90]} radius={54} material="hole" />
      ) : (
        <>
          <Box bounds={[92, 42, 24, 96]} radius={12} material="darkWood" />
          <Box bounds={[172, 42, 24, 96]} radius={12} material="darkWood" />
        </>
      )}
      <Box bounds={[16, 40, 52, 100]} radius={6} material={hasSoundHole ? "darkWood" : "metal"} />
      {hasSoundHole && <Box bounds={[52, 46, 6, 88]} material="bone" />}
      {rows.map((y, index) => (
        <Fragment key={y}>
          {!hasSoundHole && <Box bounds={[34, y - 5, 24, 10]} material="metal" />}
          {index >= firstStringIndex && <Stroke d={`M42 ${y}H320`} color="metalHighlight" />}
        </Fragment>
      ))}
    </>
  );
}

export function CutOutDrawing(props: DrawingProps): ReactElement {
  return (
    <>
      <Body {...props} firstStringIndex={1} />
      <ActiveString isOld d="M42 55C84 56 96 24 136 26M152 28C190 34 204 62 244 52S296 44 320 54" />
      <Cutters transform="translate(144 50)" />
    </>
  );
}

export function RepeatDrawing(props: DrawingProps): ReactElement {
  const [firstY, secondY] = getStringRows(props.stringCount, 70);

  return (
    <>
      <Body {...props} firstStringIndex={2} />
      <ActiveString d={`M42 ${firstY}H320`} />
      <ActiveString isOld width={3} d={`M42 ${secondY}q35 -9 70 0t70 0t70 0t70 0`} />
      <Arrow from={[144, 16]} to={[144, 162]} />
    </>
  );
}

export function CleanDrawing({ stringCount }: DrawingProps): ReactElement {
  return (
    <>
      <Box bounds={[-4, 36, 328, 112]} material="wood" />
      <Stroke d="M24 37V147M84 37V147M150 37V147M222 37V147M300 37V147" width={3.5} />
      <Disc center={[54, 92]} radius={6} material="bone" />
      <Disc center={[186, 92]} radius={6} material="bone" />
      <Cloth transform="translate(128 46) rotate(-14)" />
      {getStringRows(stringCount, 90)
        .slice(1)
        .map((y) => (
          <Stroke key={y} d={`M0 ${y}H320`} color="metalHighlight" />
        ))}
      <Arrow from={[186, 34]} to={[186, 12]} />
      <Arrow from={[186, 34]} to={[186, 56]} />
    </>
  );
}

export function StretchDrawing(): ReactElement {
  return (
    <>
      <Shape d="M110 116H276L316 128L312 140L272 132H110Z" material="wood" />
      <Box bounds={[-20, 120, 156, 36]} radius={12} material="wood" />
      <Box bounds={[98, 110, 176, 7]} radius={1} material="darkWood" />
      {createRange(1, 20).map((fret) => (
        <Stroke
          key={fret}
          d={`M${30 + 244 * 2 ** (-fret / 12)} 107v2`}
          color="metalHighlight"
          width={2}
        />
      ))}
      <Box bounds={[18, 104, 24, 16]} material="metal" />
      <Box bounds={[272, 102, 6, 14]} radius={2} material="bone" />
      <Box bounds={[298, 110, 6, 14]} radius={2} material="metal" />
      <Stroke d="M34 101H272" isDashed />
      <ActiveString d="M28 103L144 73Q152 71 160 73L275 101L300 114" />
      <Disc center={[152, 87]} radius={11} material="bone" />
      <Arrow from={[152, 60]} to={[152, 26]} />
    </>
  );
}

export function TuneDrawing(): ReactElement {
  const center = { x: 160, y: 158 };

  return (
    <>
      {createRange(-10, 11).map((tick) => {
        const isMajor = tick % 5 === 0;
        const inner = getPolarPoint(center, isMajor ? 114 : 122, 6 * tick);
        const outer = getPolarPoint(center, 134, 6 * tick);
        return (
          <Stroke
            key={tick}
            d={`M${inner.x} ${inner.y}L${outer.x} ${outer.y}`}
            color={Math.abs(tick) <= 1 ? "inTune" : "metal"}
            width={isMajor ? 3.5 : 2}
          />
        );
      })}
      <Stroke d="M160 140V56" color="inTune" width={4} />
      <Disc center={[160, 140]} radius={22} material="accent" />
      <Stroke d="M150 140L157 148L171 132" color="card" width={3.5} />
    </>
  );
}
