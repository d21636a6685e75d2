name: Hamburg
aka: [Hambourg, Amburgo]
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [53.5505, 9.9935]
categories: [city]
tagline: Brick warehouses and big ships
expect: >-
  Hamburg has a lake in its centre and a container port across the river, with merchants' offices and red-brick warehouses between.
  It is wealthy by day and rowdy in St Pauli by night. Wind and drizzle come in any month, and shops close on Sundays.
highlights: [Canals of the Speicherstadt at dusk, A public ferry among container ships, The world in model form at Miniatur Wunderland]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 4]
climate:
  highC: [4, 5, 9, 14, 18, 21, 23, 23, 19, 14, 8, 5]
  lowC: [-1, -1, 1, 4, 8, 11, 13, 13, 10, 6, 3, 0]
  rainDays: [12, 10, 11, 9, 9, 11, 12, 11, 10, 11, 11, 12]
closingDays: Dec 24,Dec 25 off
transport: { mode: metro, kmh: 25, accessMinutes: 11, advice: "An HVV day ticket covers the U-Bahn, S-Bahn, buses and harbour ferries. The U3 runs above ground along the waterfront." }
areas:
  - { name: Altstadt, at: [53.5505, 9.9935], stay: true, about: "Shops and offices between the town hall and the Alster." }
  - { name: HafenCity, at: [53.5425, 9.9920], about: "Old warehouses and new flats on the harbour islands." }
  - { name: St Pauli, at: [53.5490, 9.9650], stay: true, about: "Landing stages, music clubs and the red-light district." }
hubs:
  - { name: Hamburg Airport, is: airport, code: HAM, at: [53.6320, 10.0060], by: train, minutes: 35, how: "The S1 runs every ten minutes to the main station and Jungfernstieg." }
  - { name: Hamburg Hauptbahnhof, is: station, at: [53.5530, 10.0067], by: walk, minutes: 12, how: "Mönckebergstrasse leads to the town hall." }
dishes:
  - { name: a Fischbrötchen, for: snack, about: "Pickled herring or brown shrimps in a crusty roll." }
  - { name: Labskaus, for: meal, about: "Sailors' pink hash of salt beef and beetroot, with an egg and a rollmop." }
  - { name: a Franzbrötchen, for: snack, diets: [vegetarian], about: "A squashed, sticky cinnamon pastry." }
sights:
  - { name: Miniatur Wunderland, is: museum, area: HafenCity, at: [53.5437, 9.9885], fame: 5, minutes: 180, tags: [science, art], setting: indoor, price: 2, hours: "09:30-18:00", kids: great, book: required, everyDay: true,
      why: "The world's largest model railway", about: "Whole countries in miniature, with an airport where the planes take off." }
  - { name: Speicherstadt, is: quarter, area: HafenCity, at: [53.5445, 9.9950], fame: 5, minutes: 60, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Gabled warehouses on tidal canals", about: "Coffee, spices and carpets were stored in these brick blocks on oak piles." }
  - { name: Elbphilharmonie, is: viewpoint, area: HafenCity, at: [53.5413, 9.9843], fame: 5, minutes: 50, tags: [architecture, views, music], setting: mixed, price: 1, hours: "10:00-24:00", best: sunset, book: advised,
      why: "A glass wave on a cocoa warehouse", about: "A curved escalator rises to a public deck that circles the concert hall." }
  - { name: Harbour ferry 62, aka: [Landungsbrücken], is: boat, area: St Pauli, at: [53.5455, 9.9680], fame: 4, minutes: 75, tags: [views, local-life], setting: mixed, price: 1, hours: "07:00-22:00", kids: great, daylight: true, everyDay: true,
      why: "The port for the price of a bus fare", about: "The commuter boat to Finkenwerder and back passes docks and container cranes." }
  - { name: St Michael's Church, aka: [Michel], is: church, area: Altstadt, at: [53.5484, 9.9788], fame: 4, minutes: 50, tags: [religion, views], setting: mixed, price: 1, hours: "Mo-Sa 10:00-17:30; Su 12:30-17:30",
      why: "The sailors' landmark, with a lift", about: "A white and gold baroque church under a copper tower." }
  - { name: Hamburg City Hall, aka: [Rathaus], is: landmark, area: Altstadt, at: [53.5504, 9.9924], fame: 4, minutes: 30, tags: [architecture, history], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "A merchant republic showing off", about: "The pillared lobby and fountain court of 1897 are open to anyone." }
  - { name: Reeperbahn, is: nightlife, area: St Pauli, at: [53.5497, 9.9620], fame: 4, minutes: 90, tags: [nightlife, music], setting: mixed, price: 0, hours: "19:00-03:00", best: evening, kids: no,
      why: "Where the Beatles learned their trade", about: "Theatres, clubs and strip bars share one neon street." }
  - { name: Hamburger Kunsthalle, is: gallery, area: Altstadt, at: [53.5552, 10.0026], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Friedrich's Wanderer above the fog", about: "Three linked buildings run from medieval altars to new work." }
  - { name: Old Elbe Tunnel, aka: [Alter Elbtunnel], is: landmark, area: St Pauli, at: [53.5459, 9.9666], fame: 3, minutes: 40, tags: [history, views], setting: indoor, price: 0, hours: "24/7", kids: great,
      why: "Walk under the river on 1911 tiles", about: "Lifts drop to a tunnel that comes up facing the city skyline." }
  - { name: Fish Market, aka: [Fischmarkt], is: market, area: St Pauli, at: [53.5450, 9.9520], fame: 3, minutes: 60, tags: [food, local-life], setting: mixed, price: 0, hours: "Su 07:00-09:30; Apr-Oct Su 05:00-09:30", best: morning,
      why: "Eels and a rock band at dawn", about: "Early risers and people yet to go to bed meet at this Sunday market." }
  - { name: Planten un Blomen, is: park, area: Altstadt, at: [53.5605, 9.9820], fame: 3, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "07:00-20:00", kids: great,
      why: "Gardens along the old ramparts", about: "It has a Japanese garden, a large playground and summer fountain shows." }
  - { name: Jungfernstieg, is: square, area: Altstadt, at: [53.5535, 9.9925], fame: 3, minutes: 30, tags: [views, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Steps down to the Alster lake", about: "The promenade where white launches set off across the water." }
eateries:
  - { name: Brücke 10, area: St Pauli, at: [53.5453, 9.9655], cuisine: [seafood], price: 1, serves: [lunch, snack], hours: "10:00-20:00", why: "Fish rolls on the floating pier" }
  - { name: Old Commercial Room, area: Altstadt, at: [53.5482, 9.9802], cuisine: [german], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Labskaus among brass and mahogany" }
  - { name: Oberhafen-Kantine, area: HafenCity, at: [53.5448, 10.0075], cuisine: [german], price: 2, serves: [lunch, dinner], hours: "We-Sa 12:00-21:30; Su 12:00-17:00", book: advised, why: "A dockers' canteen tilted by floods" }
  - { name: Café Paris, area: Altstadt, at: [53.5497, 9.9943], cuisine: [french], price: 3, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:30-22:30", why: "Brasserie food under a tiled ceiling" }
