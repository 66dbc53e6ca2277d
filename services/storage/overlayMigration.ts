export const OVERLAY_CHANGES = [
  'ALTER TABLE arOverlays ADD COLUMN paper TEXT',
  'ALTER TABLE arOverlays ADD COLUMN isTied INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE arOverlays ADD COLUMN followsPaper INTEGER NOT NULL DEFAULT 1',
  'ALTER TABLE arOverlays ADD COLUMN showsDrawnLines INTEGER NOT NULL DEFAULT 1',
  "ALTER TABLE arOverlays ADD COLUMN layers TEXT NOT NULL DEFAULT 'lines'",
  // A guide that was fitted to a sheet is tied to that sheet.
  "UPDATE arOverlays SET paper = json_extract(sheet, '$.corners'), isTied = 1 WHERE json_valid(sheet)",
  'ALTER TABLE arOverlays RENAME COLUMN sheet TO plane',
];
