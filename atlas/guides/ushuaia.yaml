name: Ushuaia
aka: [Tierra del Fuego]
depth: short
country: AR
region: latin-america
timeZone: America/Argentina/Ushuaia
at: [-54.8070, -68.3060]
categories: [adventure]
rhythm: nature
tagline: The last port before Antarctica
expect: >-
  A former penal colony squeezed between jagged peaks and the Beagle Channel, where expedition ships load all summer.
  Sleet is possible on any day and prices are high. December has seventeen hours of daylight and June seven, and penguins are present from October to March.
highlights: [Sea lions and a lighthouse in the Beagle, The end of Route 3, King crab from the tank]
bestMonths: [1, 2, 3, 11, 12]
nights: [3, 4]
climate:
  highC: [14, 14, 12, 10, 6, 4, 4, 6, 8, 11, 12, 13]
  lowC: [6, 5, 4, 2, 0, -1, -1, -1, 1, 2, 4, 5]
  rainDays: [12, 11, 11, 11, 9, 9, 10, 10, 9, 10, 11, 12]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 35, accessMinutes: 8, advice: "Metered taxis cover town and the glacier road. Minibuses to the park and trailheads leave from the waterfront, with fixed return times." }
areas:
  - { name: Centro, at: [-54.8070, -68.3050], stay: true, about: "Steep streets above the pier." }
  - { name: National Park, at: [-54.8400, -68.5000], about: "Forest and bays against the Chilean border." }
  - { name: Martial, at: [-54.7950, -68.3700], about: "The mountain directly behind town." }
  - { name: Tierra Mayor, at: [-54.7220, -68.1200], about: "A valley of peat bogs along Route 3." }
hubs:
  - { name: Ushuaia Airport, is: airport, code: USH, at: [-54.8395, -68.3120], by: taxi, minutes: 12, how: "No bus serves the terminal, but the cab ride is short." }
  - { name: Port of Ushuaia, is: port, at: [-54.8095, -68.3020], by: walk, minutes: 8, how: "The pier gate is two blocks below the main street." }
dishes:
  - { name: centolla, for: meal, about: "King crab, best boiled and eaten plain with scissors." }
  - { name: merluza negra, for: meal, about: "Rich, white deep-water toothfish." }
  - { name: a submarino, for: drink, diets: [vegetarian], about: "A bar of chocolate sunk in hot milk." }
sights:
  - { name: Beagle Channel cruise, is: boat, area: Centro, at: [-54.8085, -68.3025], fame: 5, minutes: 180, tags: [animals, views], setting: mixed, price: 4, hours: "09:30-13:00,15:00-18:30", book: advised, kids: great,
      why: "Out to Les Éclaireurs lighthouse", about: "Boats idle beside rocks packed with cormorants and sea lions.", tip: "Go early in your stay, since wind often closes the port." }
  - { name: Lapataia Bay, aka: [Bahía Lapataia], is: nature, area: National Park, at: [-54.8550, -68.5770], fame: 5, minutes: 120, tags: [nature, views], setting: outdoor, price: 2, hours: "08:00-19:00; May-Sep 09:30-16:30", everyDay: true,
      why: "Where the road finally stops", about: "Boardwalks in Tierra del Fuego National Park pass beaver dams and grazing geese." }
  - { name: Maritime and Prison Museum, aka: [Museo Marítimo y del Presidio], is: museum, area: Centro, at: [-54.8035, -68.2975], fame: 4, minutes: 110, tags: [history, art], setting: indoor, price: 3, hours: "10:00-20:00",
      why: "Cells the convicts built themselves", about: "One wing is left cold and bare, and the others hold ship models and paintings." }
  - { name: End of the World Train, is: ride, area: National Park, at: [-54.8320, -68.4240], fame: 4, minutes: 120, tags: [history, nature], setting: mixed, price: 3, hours: "14:30-16:45", book: advised, kids: great, everyDay: true,
      why: "Small steam engines on a convict line", about: "It trundles past the stumps left by prison logging gangs." }
  - { name: Laguna Esmeralda hike, is: hike, area: Tierra Mayor, at: [-54.7220, -68.1215], fame: 4, minutes: 240, tags: [nature, adventure], setting: outdoor, price: 0, hours: "Nov-Apr 08:00-18:00", effort: hard,
      why: "Through bog to a milky green lake", about: "Waterproof boots are needed for the nine kilometres there and back." }
  - { name: Martillo Island penguin boat, is: boat, area: Centro, at: [-54.8085, -68.3025], fame: 4, minutes: 330, tags: [animals], setting: mixed, price: 4, hours: "Oct-Mar 08:30-14:15", book: required, kids: great,
      why: "A beach of Magellanic penguins", about: "Catamarans nose up to the shore without landing." }
  - { name: Martial Glacier trail, is: hike, area: Martial, at: [-54.7945, -68.3760], fame: 4, minutes: 150, tags: [views, nature], setting: outdoor, price: 0, hours: "Nov-Apr 08:00-19:00", effort: hard,
      why: "The channel from the snow line", about: "Little ice remains, so climb for the view behind you." }
  - { name: Ensenada Zaratiegui, is: nature, area: National Park, at: [-54.8470, -68.4820], fame: 3, minutes: 90, tags: [nature], setting: outdoor, price: 0, hours: "Oct-Apr 08:00-19:00", effort: moderate, everyDay: true,
      why: "Pebble coves and Yaghan shell mounds", about: "Walk the first part of the coastal path on the same park ticket." }
  - { name: End of the World Museum, aka: [Museo del Fin del Mundo], is: museum, area: Centro, at: [-54.8063, -68.3005], fame: 3, minutes: 40, tags: [history], setting: indoor, price: 1, hours: "Tu-Fr 10:00-17:00; Sa 13:00-17:00",
      why: "A wreck's figurehead in an old bank", about: "There is a room of Fuegian birds to help you name what you saw." }
  - { name: Saint Christopher wreck, is: viewpoint, area: Centro, at: [-54.8098, -68.3080], fame: 3, minutes: 30, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A wartime tug left to the gulls", about: "She came for a salvage job in the 1950s and never sailed again." }
  - { name: Dublin pub, is: nightlife, area: Centro, at: [-54.8068, -68.3105], fame: 2, minutes: 70, tags: [nightlife], setting: indoor, price: 1, hours: "20:00-02:00", best: evening, kids: no,
      why: "Beagle beer with expedition crews", about: "The small green tin house is full by ten." }
eateries:
  - { name: Kaupé, area: Centro, at: [-54.8030, -68.3065], cuisine: [seafood], price: 4, serves: [dinner], hours: "Mo-Sa 19:30-22:30", book: required, why: "Toothfish in sage butter, uphill" }
  - { name: Volver, area: Centro, at: [-54.8058, -68.2988], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:30,19:00-23:00", why: "Whole crab in a newspapered cottage" }
  - { name: Ramos Generales, area: Centro, at: [-54.8083, -68.3075], cuisine: [cafe, argentine], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:30", why: "Soup and pastries in a 1906 store" }
  - { name: Bodegón Fueguino, area: Centro, at: [-54.8078, -68.3095], cuisine: [argentine], price: 2, serves: [lunch, dinner], hours: "Tu-Su 12:00-14:45,20:00-23:00", why: "Lamb on sheepskin-covered benches" }
