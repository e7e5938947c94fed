import type { PropsWithChildren, ReactElement } from "react";
import { G } from "react-native-svg";

import { ActiveString, Arrow, BallEnd, Box, Disc, Shape, Stroke } from "./parts";

export function ThreadBridgeDrawing(): ReactElement {
  return (
    <>
      <Box bounds={[16, 78, 340, 66]} radius={18} material="wood" />
      <Shape d="M107 78V126H101V144H123V126H117V78Z" material="hole" />
      <Shape d="M68 78V48H74V72H184V78Z" material="metal" />
      <Stroke d="M62 60H128" width={4} />
      <Box bounds={[126, 51, 40, 18]} radius={8} material="metal" />
      <Box bounds={[226, 60, 44, 18]} material="darkWood" />
      <ActiveString d="M112 132V76C112 58 130 47 152 47H320" />
      <BallEnd center={[112, 135]} />
      <Arrow from={[112, 174]} to={[112, 152]} />
      <Arrow from={[210, 28]} to={[270, 28]} />
    </>
  );
}

export function ThreadTailpieceDrawing(): ReactElement {
  return (
    <>
      <Stroke d="M104 104V136M196 88V130" width={8} />
      <Shape d="M-4 146Q160 106 324 132V184H-4Z" material="wood" />
      <Box bounds={[178, 104, 36, 6]} material="metal" />
      <Box bounds={[180, 82, 32, 20]} material="metal" />
      <Shape d="M188 82L198 66L202 82Z" material="metal" />
      <Shape d="M80 112V98C80 76 128 76 128 100V112Z" material="metal" />
      <ActiveString d="M74 104L198 64H320" />
      <BallEnd center={[73, 104]} />
      <Arrow from={[20, 121]} to={[56, 109]} />
      <Arrow from={[230, 44]} to={[286, 44]} />
    </>
  );
}

function Tremolo({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Box bounds={[-4, 92, 328, 72]} material="wood" />
      <Shape d="M122 92V164H296V138H176V92Z" material="hole" />
      <Stroke d={`M158 151H176${"l4 -7l4 14l4 -7".repeat(8)}H296`} color="metalHighlight" />
      <Box bounds={[140, 76, 20, 80]} material="metal" />
      <Box bounds={[194, 62, 9, 44]} material="metal" />
      <Box bounds={[72, 68, 124, 8]} material="metal" />
      <Box bounds={[138, 50, 48, 18]} radius={7} material="metal" />
      <Stroke d="M172 49H320" color="metalHighlight" width={2} />
      <Stroke d="M116 67V44Q116 32 130 30L244 16" color="metal" width={5} />
      {children}
    </>
  );
}

export function BlockTremoloDrawing(): ReactElement {
  return (
    <Tremolo>
      {[77, 82, 87].map((y) => (
        <Box key={y} bounds={[56, y, 60, 5]} radius={2} material="accent" />
      ))}
      <Arrow from={[12, 80]} to={[46, 80]} />
    </Tremolo>
  );
}

export function LevelTremoloDrawing(): ReactElement {
  return (
    <Tremolo>
      <Stroke d="M48 76H300M48 92H300" color="inTune" width={2.4} isDashed />
      <Arrow from={[28, 42]} to={[28, 72]} />
      <Arrow from={[28, 126]} to={[28, 96]} />
    </Tremolo>
  );
}

/** `children` is the string, whose end belongs at 182, 112. */
function LockingSaddle({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Box bounds={[-4, 152, 328, 32]} material="wood" />
      <Box bounds={[86, 128, 170, 10]} material="metal" />
      <Shape d="M120 128V84H150V118H186V88Q188 70 208 70Q234 72 236 128Z" material="metal" />
      <Stroke d="M82 102H154" color="metalHighlight" width={7} />
      <Box bounds={[66, 92, 20, 20]} material="metal" />
      <Box bounds={[156, 86, 22, 30]} material="darkWood" />
      <Stroke d="M66 102H38V34" color="label" width={6} />
      {children}
    </>
  );
}

export function UnclampDrawing(): ReactElement {
  return (
    <LockingSaddle>
      <ActiveString isOld d="M182 76C182 46 204 36 232 44S290 68 320 56" />
      <Arrow from={[162, 68]} to={[162, 28]} />
    </LockingSaddle>
  );
}

export function ClampSaddleDrawing(): ReactElement {
  return (
    <LockingSaddle>
      <ActiveString d="M182 113V88Q184 66 208 66H320" />
      <Arrow from={[180, 22]} to={[180, 58]} />
      <Arrow from={[96, 70]} to={[148, 70]} />
    </LockingSaddle>
  );
}

function PinBridge({
  pinOffsetY,
  children,
}: PropsWithChildren<{ pinOffsetY: number }>): ReactElement {
  return (
    <>
      <Box bounds={[-4, 116, 328, 12]} material="wood" />
      <Box bounds={[84, 128, 130, 8]} radius={0} material="darkWood" />
      <Shape d="M62 116C72 96 92 92 112 92H222Q234 94 236 116Z" material="darkWood" />
      <Box bounds={[194, 70, 11, 34]} radius={5} material="bone" />
      <Shape d="M126 92L129 136H147L150 92Z" material="hole" />
      <G transform={`translate(0 ${pinOffsetY})`}>
        <Shape d="M126 90L132 158H140L146 90Z" material="bone" />
        <Box bounds={[122, 86, 28, 6]} material="bone" />
        <Disc center={[136, 75]} radius={12} material="bone" />
      </G>
      {children}
    </>
  );
}

export function PullPinDrawing(): ReactElement {
  return (
    <PinBridge pinOffsetY={-48}>
      <ActiveString isOld d="M144 146L148 96C156 68 184 52 214 58S280 84 320 62" />
      <Disc center={[144, 150]} radius={6} material="metal" />
      <Arrow from={[100, 72]} to={[100, 24]} />
    </PinBridge>
  );
}

export function SeatPinDrawing(): ReactElement {
  return (
    <PinBridge pinOffsetY={0}>
      <ActiveString d="M150 142L145 132L148 98Q150 90 158 86L199 68H320" />
      <BallEnd center={[151, 144]} />
      <Arrow from={[136, 18]} to={[136, 54]} />
      <Arrow from={[232, 48]} to={[288, 48]} />
    </PinBridge>
  );
}

/** From above. The knot's parts are drawn from the lowest layer up. */
function TieBlock({ isOld }: { isOld?: boolean }): ReactElement {
  const knotPaths = [
    "M170 76C208 70 210 112 176 106",
    "M320 90H172",
    "M146 62C132 62 136 94 122 94M100 62C86 62 76 76 72 90L66 124",
    "M80 92C56 96 56 74 80 76H170",
    "M176 106C156 102 160 62 146 62M122 94C108 94 114 62 100 62",
  ];

  return (
    <>
      <Box bounds={[-4, -4, 328, 188]} material="wood" />
      <Box bounds={[78, -4, 186, 188]} material="darkWood" />
      <Box bounds={[78, -4, 7, 188]} radius={0} material="metal" />
      <Box bounds={[165, -4, 7, 188]} radius={0} material="metal" />
      <Box bounds={[234, -4, 10, 188]} material="bone" />
      <Stroke d="M78 20H320M78 160H320" width={3} />
      {knotPaths.map((d) => (
        <ActiveString key={d} d={d} width={5} isOld={isOld} />
      ))}
    </>
  );
}

export function UntieDrawing(): ReactElement {
  return (
    <>
      <TieBlock isOld />
      <Arrow from={[310, 66]} to={[274, 66]} />
    </>
  );
}

export function TieBridgeDrawing(): ReactElement {
  return (
    <>
      <TieBlock />
      <Arrow from={[274, 66]} to={[310, 66]} />
      <Arrow from={[16, 104]} to={[52, 104]} />
    </>
  );
}
