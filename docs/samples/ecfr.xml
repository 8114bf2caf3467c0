<?xml version="1.0" encoding="UTF-8"?>
<!-- Invented text in the eCFR's form. There is no title 99. -->
<DIV5 N="900" TYPE="PART" hierarchy_metadata="{&quot;path&quot;:&quot;/title-99/part-900&quot;}">
  <HEAD>PART 900—EXAMPLE KITE STATIONS</HEAD>
  <DIV6 N="A" TYPE="SUBPART">
    <HEAD>Subpart A—Equipment</HEAD>
    <DIV8 N="900.1" TYPE="SECTION">
      <HEAD>§ 900.1 Lines.</HEAD>
      <P>(a) <I>Inspection.</I> (1) Each line must be inspected:</P>
      <P>(i) Before the first flight of the day; and</P>
      <P>(ii) After each snag.</P>
      <P>(2) The inspection must be recorded.</P>
      <P>(b) A line must have at least this strength:</P>
      <GPOTABLE COLS="2">
        <BOXHD><CHED H="1">Sail area (m<SU>2</SU>)</CHED><CHED H="1">Strength (N)</CHED></BOXHD>
        <ROW><ENT>Up to 2</ENT><ENT>500</ENT></ROW>
        <ROW><ENT>Over 2</ENT><ENT>1,200</ENT></ROW>
      </GPOTABLE>
      <CITA>[Example history]</CITA>
    </DIV8>
    <DIV8 N="900.2" TYPE="SECTION">
      <HEAD>§ 900.2 [Reserved]</HEAD>
    </DIV8>
  </DIV6>
  <DIV6 N="B" TYPE="SUBPART">
    <HEAD>Subpart B—Records</HEAD>
    <DIV8 N="900.10" TYPE="SECTION">
      <HEAD>§ 900.10 Flight log.</HEAD>
      <P>Each station must keep a flight log for 2 years.</P>
    </DIV8>
  </DIV6>
  <DIV9 N="Appendix A to Part 900" TYPE="APPENDIX">
    <HEAD>Appendix A to Part 900—Knots</HEAD>
    <img src="/graphics/knots.gif"/>
  </DIV9>
</DIV5>
