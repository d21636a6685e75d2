name: Puerto Natales
aka: [Torres del Paine, Natales]
depth: short
country: CL
region: latin-america
timeZone: America/Punta_Arenas
at: [-51.7268, -72.5065]
categories: [adventure]
rhythm: nature
tagline: Base camp for Torres del Paine
expect: >-
  A tin-roofed town on a fjord, about two hours by road from the granite towers and glaciers of Torres del Paine.
  Buy park tickets online before you lose signal. Summer gales can knock you over, and in winter many services close and the high trails need a guide.
highlights: [The long walk to the Towers, Blue ice on Lago Grey, Lamb roasted on an iron cross]
bestMonths: [1, 2, 3, 4, 10, 11, 12]
nights: [4, 6]
climate:
  highC: [16, 16, 14, 11, 7, 5, 4, 6, 9, 12, 14, 15]
  lowC: [7, 7, 5, 3, 0, -2, -2, -1, 1, 3, 5, 6]
  rainDays: [9, 8, 9, 10, 9, 8, 8, 8, 7, 7, 8, 8]
closingDays: Jan 1,Dec 25 off
transport:
  mode: car
  kmh: 45
  accessMinutes: 6
  advice: "Fill the tank in town, as the park has no fuel and much gravel. Buses run to the park gates each morning in season."
  links: [[Town, Las Torres, car, 120], [Town, Pehoé, car, 110], [Town, Lago Grey, car, 110], [Pehoé, Lago Grey, car, 50], [Pehoé, Las Torres, car, 55], [Las Torres, Lago Grey, car, 95]]
areas:
  - { name: Town, at: [-51.7268, -72.5065], stay: true, about: "Hostels and gear shops beside Last Hope Sound." }
  - { name: Las Torres, at: [-50.9700, -72.8300], about: "The dry eastern side of the park." }
  - { name: Pehoé, at: [-51.0750, -72.9900], about: "Turquoise lakes under the Horns." }
  - { name: Lago Grey, at: [-51.1230, -73.1250], about: "Beech woods and icebergs in the west." }
hubs:
  - { name: Puerto Natales Airport, is: airport, code: PNT, at: [-51.6710, -72.5290], by: taxi, minutes: 15, how: "Vans meet the flights, which thin out in winter." }
  - { name: Rodoviario, is: coach, at: [-51.7355, -72.4880], by: taxi, minutes: 8, how: "Coaches from Punta Arenas and its airport take three hours." }
dishes:
  - { name: cordero al palo, for: meal, about: "A whole lamb spread beside the fire for hours." }
  - { name: chupe de centolla, for: meal, about: "King crab baked with bread, cream and cheese." }
  - { name: a calafate sour, for: drink, about: "Pisco turned purple with a wild barberry." }
sights:
  - { name: Base of the Towers hike, is: hike, area: Las Torres, at: [-50.9650, -72.8630], fame: 5, minutes: 480, tags: [adventure, views, nature], setting: outdoor, price: 3, hours: "Oct-Apr 07:00-17:45", best: morning, effort: hard, kids: no, book: required, everyDay: true,
      why: "Three granite spires over a tarn", about: "The round trip is about 20 km and ends with an hour up boulders.", tip: "Leave town by seven, because rangers close the upper trail in the afternoon." }
  - { name: Salto Grande and Cuernos lookout, is: hike, area: Pehoé, at: [-51.0690, -73.0040], fame: 5, minutes: 150, tags: [views, nature], setting: outdoor, price: 3, hours: "08:30-18:00", effort: moderate, everyDay: true,
      why: "A waterfall, then the black-tipped Horns", about: "The path is nearly level but takes the worst of the wind." }
  - { name: Grey Glacier boat, is: boat, area: Lago Grey, at: [-51.1240, -73.1200], fame: 5, minutes: 240, tags: [nature, views], setting: mixed, price: 4, hours: "Oct-Apr 08:45-13:00", book: required, effort: moderate,
      why: "Close under a wall of blue ice", about: "Check in at the hotel, then walk half an hour over shingle to board; winter sailings are few." }
  - { name: Lago Grey beach, is: nature, area: Lago Grey, at: [-51.1235, -73.1290], fame: 4, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "08:30-18:00", everyDay: true,
      why: "Icebergs run aground", about: "A footbridge and a gravel bar lead to the viewpoint, covered by the park ticket." }
  - { name: Mirador Cóndor, is: hike, area: Pehoé, at: [-51.1070, -72.9850], fame: 3, minutes: 90, tags: [views, animals], setting: outdoor, price: 0, hours: "08:30-18:00", effort: hard, everyDay: true,
      why: "Lake Pehoé from a gusty knoll", about: "The short, steep path starts near the campsite." }
  - { name: Milodon Cave, aka: [Cueva del Milodón], is: nature, area: Town, at: [-51.5655, -72.6190], fame: 4, minutes: 75, tags: [science, history], setting: mixed, price: 2, hours: "Tu-Su 08:30-16:30", kids: great,
      why: "The den of a giant ground sloth", about: "Skin and fur of the extinct beast turned up in this 200-metre cavern in 1895." }
  - { name: Balmaceda and Serrano glacier cruise, is: boat, area: Town, at: [-51.6890, -72.5370], fame: 4, minutes: 480, tags: [nature, animals], setting: mixed, price: 4, hours: "Oct-Apr 07:30-16:00", book: required, best: morning,
      why: "Up the fjord to hanging ice", about: "Boats leave Puerto Bories at about eight, stop at a ranch for lunch and may not be back until after five." }
  - { name: The old pier, aka: [Muelle Histórico], is: viewpoint, area: Town, at: [-51.7285, -72.5155], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Cormorants on a row of bare posts", about: "Black-necked swans feed along the waterfront nearby." }
  - { name: Municipal History Museum, is: museum, area: Town, at: [-51.7280, -72.5080], fame: 2, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "Mo-Fr 09:00-16:00",
      why: "Canoe people and sheep barons", about: "A few rooms tell of the Kawésqar, the Aónikenk and the settlers who displaced them." }
  - { name: Laguna Sofía, is: nature, area: Town, at: [-51.5420, -72.5850], fame: 3, minutes: 90, tags: [nature, animals], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Condor cliffs with no entry fee", about: "Townspeople picnic on its pebble shore at the end of a gravel road." }
  - { name: Ether Aike craft village, is: market, area: Town, at: [-51.7240, -72.4990], fame: 2, minutes: 30, tags: [shopping], setting: indoor, price: 0, hours: "Mo-Sa 11:00-18:00",
      why: "Hand-knitted hats and berry jam", about: "Local makers rent the small wooden booths." }
eateries:
  - { name: Mesita Grande, area: Town, at: [-51.7270, -72.5055], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-22:00", kids: great, why: "Pizza at one long table of hikers" }
  - { name: El Asador Patagónico, area: Town, at: [-51.7265, -72.5052], cuisine: [grill], price: 3, serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:00,18:30-22:30; Jun-Aug off", why: "Lamb roasting in the window" }
  - { name: Santolla, area: Town, at: [-51.7262, -72.5095], cuisine: [seafood], price: 4, serves: [dinner], hours: "Oct-Apr Mo-Sa 18:30-22:30", book: advised, why: "King crab in shipping containers" }
  - { name: The Singular restaurant, area: Town, at: [-51.6895, -72.5345], cuisine: [chilean], price: 4, serves: [lunch, dinner], hours: "Oct-Apr 12:30-15:00,19:30-22:00", book: required, why: "Guanaco in a former cold store" }
