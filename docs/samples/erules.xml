<?xml version="1.0" encoding="UTF-8"?>
<!-- Invented text in the form of an EASA eRules export. There is no Part-KITE. -->
<pkg:package xmlns:pkg="http://schemas.microsoft.com/office/2006/xmlPackage">
  <pkg:part pkg:name="/customXml/item1.xml">
    <pkg:xmlData>
      <er:document xmlns:er="http://www.easa.europa.eu/erules-export"
          source-title="Example rules for kites (Part-KITE)" pub-time="2026-01-15T09:00:00Z">
        <er:toc>
          <er:topic sdt-id="1" source-title="Disclaimer" TypeOfContent="Easy access rules;"/>
          <er:heading sdt-id="2" title="SUBPART A — EQUIPMENT"/>
          <er:toc>
            <er:topic sdt-id="-3" source-title="KITE.A.005 Lines" TypeOfContent="IR (Implementing rule);"/>
            <er:topic sdt-id="4" source-title="AMC1 KITE.A.005(a);(b) Lines" ParentIR="KITE.A.005 Lines"
                TypeOfContent="AMC to IR (Acceptable means of compliance to implementing rule);"/>
          </er:toc>
        </er:toc>
      </er:document>
    </pkg:xmlData>
  </pkg:part>
  <pkg:part pkg:name="/word/document.xml">
    <pkg:xmlData>
      <w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">
        <w:body>
          <w:sdt>
            <w:sdtPr><w:id w:val="1"/></w:sdtPr>
            <w:sdtContent><w:p><w:r><w:t>This is an example, not law.</w:t></w:r></w:p></w:sdtContent>
          </w:sdt>
          <w:sdt>
            <w:sdtPr><w:id w:val="-3"/></w:sdtPr>
            <w:sdtContent>
              <w:p><w:pPr><w:pStyle w:val="Heading2IR"/></w:pPr><w:r><w:t>KITE.A.005 Lines</w:t></w:r></w:p>
              <w:p><w:pPr><w:pStyle w:val="ListLevel0"/></w:pPr><w:r><w:t>(a)</w:t><w:tab/><w:t>The operator shall inspect each line:</w:t></w:r></w:p>
              <w:p><w:pPr><w:pStyle w:val="ListLevel1"/></w:pPr><w:r><w:t>(1)</w:t><w:tab/><w:t>before flight; and</w:t></w:r></w:p>
              <w:p><w:pPr><w:pStyle w:val="ListLevel1"/></w:pPr><w:r><w:t>(2)</w:t><w:tab/><w:t>after a snag.</w:t></w:r></w:p>
              <w:p><w:pPr><w:pStyle w:val="ListLevel0"/></w:pPr><w:r><w:t>(b)</w:t><w:tab/><w:t>A worn line shall be replaced.</w:t></w:r></w:p>
            </w:sdtContent>
          </w:sdt>
          <w:sdt>
            <w:sdtPr><w:id w:val="4"/></w:sdtPr>
            <w:sdtContent>
              <w:p><w:pPr><w:pStyle w:val="Heading3AMC"/></w:pPr><w:r><w:t>AMC1 KITE.A.005(a);(b) Lines</w:t></w:r></w:p>
              <w:p><w:r><w:t>The whole length should be run through a gloved hand.</w:t></w:r></w:p>
            </w:sdtContent>
          </w:sdt>
        </w:body>
      </w:document>
    </pkg:xmlData>
  </pkg:part>
</pkg:package>
