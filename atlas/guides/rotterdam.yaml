name: Rotterdam
aka: [Róterdam]
depth: short
country: NL
region: europe
timeZone: Europe/Amsterdam
at: [51.9185, 4.4800]
categories: [city]
tagline: The port that rebuilt itself upwards
expect: "Bombed flat in 1940, Rotterdam became a testing ground for architects and looks like no other Dutch city. It is spread out, windy and diverse, with the river as its main street. The Boijmans museum is closed for years, though its depot is open, and many places refuse cash."
highlights: [A water taxi at full throttle, Inside a tilted cube house, The mirrored art depot]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [6, 7, 10, 14, 18, 21, 23, 23, 19, 15, 10, 7]
  lowC: [1, 1, 3, 5, 8, 11, 13, 13, 11, 8, 4, 2]
  rainDays: [12, 10, 10, 9, 9, 10, 10, 10, 11, 12, 14, 14]
closingDays: Jan 1,Dec 25 off
transport: { mode: metro, kmh: 22, accessMinutes: 11, advice: "Tap a bank card in and out on the metro, trams and Waterbus. Yellow water taxis are booked online.", links: [[Kinderdijk, Centre, ferry, 55], [Kinderdijk, Kop van Zuid, ferry, 55], [Kinderdijk, Delfshaven, ferry, 70]] }
areas:
  - { name: Centre, at: [51.9170, 4.4800], stay: true, about: "Post-war boulevards and old harbour basins." }
  - { name: Kop van Zuid, aka: [Katendrecht], at: [51.9040, 4.4870], stay: true, about: "Towers on the piers from which the liners sailed." }
  - { name: Delfshaven, at: [51.9080, 4.4490], about: "A canal quarter that the bombs missed." }
  - { name: Kinderdijk, at: [51.8880, 4.6370], about: "Polder country fifteen kilometres upstream." }
hubs:
  - { name: Rotterdam Centraal, is: station, at: [51.9250, 4.4690], by: metro, minutes: 12, how: "Lines D and E reach Beurs in two stops." }
  - { name: Amsterdam Schiphol Airport, is: airport, code: AMS, at: [52.3090, 4.7620], by: train, minutes: 50, how: "Direct high-speed trains take under half an hour, with a supplement." }
  - { name: Rotterdam The Hague Airport, is: airport, code: RTM, at: [51.9490, 4.4340], by: bus, minutes: 35, how: "Bus 33 connects with the metro at Meijersplein." }
dishes:
  - { name: kapsalon, for: meal, about: "Chips, shawarma and melted cheese under salad, invented here." }
  - { name: Surinamese roti, for: meal, about: "Flatbread with curried chicken, potato and long beans." }
  - { name: a stroopwafel, for: snack, diets: [vegetarian], about: "Two thin wafers glued with warm syrup." }
sights:
  - { name: Markthal, is: market, area: Centre, at: [51.9201, 4.4869], fame: 5, minutes: 50, tags: [food, architecture], setting: indoor, price: 0, hours: "10:00-20:00; Su 12:00-18:00", best: morning,
      why: "Food stalls under an arch of flats", about: "Giant fruit tumbles across a ceiling eleven storeys high." }
  - { name: Cube Houses, aka: [Kijk-Kubus], is: landmark, area: Centre, at: [51.9203, 4.4905], fame: 5, minutes: 35, tags: [architecture], setting: mixed, price: 1, hours: "11:00-17:00", kids: great, effort: moderate,
      why: "Homes balanced on one corner", about: "One of Piet Blom's yellow cubes is furnished for visitors." }
  - { name: Erasmus Bridge, aka: [Erasmusbrug], is: landmark, area: Kop van Zuid, at: [51.9090, 4.4868], fame: 4, minutes: 30, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Walk across the Swan", about: "A single bent pylon carries the road over the Maas." }
  - { name: Depot Boijmans Van Beuningen, is: gallery, area: Centre, at: [51.9138, 4.4712], fame: 4, minutes: 100, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 11:00-17:00", book: advised,
      why: "A museum's storeroom, opened up", about: "The mirrored bowl holds 150,000 works under a roof of birch trees." }
  - { name: Kinderdijk windmills, is: landmark, area: Kinderdijk, at: [51.8880, 4.6370], fame: 4, minutes: 150, tags: [history, nature], setting: outdoor, price: 2, hours: "Mar-Oct 09:30-17:00; Nov-Dec 10:30-16:00", kids: great,
      why: "Nineteen mills along the dykes", about: "They drained the polder from about 1740, and the ticket includes going inside." }
  - { name: Euromast, is: viewpoint, area: Centre, at: [51.9054, 4.4666], fame: 4, minutes: 65, tags: [views], setting: mixed, price: 2, hours: "10:00-21:00", kids: great,
      why: "The port from 185 metres", about: "A revolving cabin climbs the mast above Het Park." }
  - { name: Spido harbour tour, is: boat, area: Centre, at: [51.9103, 4.4825], fame: 3, minutes: 85, tags: [views], setting: mixed, price: 2, hours: "Th-Su 11:00-15:30; Apr-Oct 10:30-17:00",
      why: "Cranes and containers close up", about: "Large boats loop through the nearer docks." }
  - { name: Fenix, is: gallery, area: Kop van Zuid, at: [51.9022, 4.4835], fame: 3, minutes: 100, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Art on migration, under a steel tornado", about: "A dock warehouse holds a maze of 2,000 donated suitcases." }
  - { name: Maritime Museum, is: museum, area: Centre, at: [51.9176, 4.4822], fame: 3, minutes: 100, tags: [history, science], setting: mixed, price: 2, hours: "Tu-Sa 10:00-17:00; Su 11:00-17:00", kids: great,
      why: "Old tugs to board", about: "Children load cargo indoors, and historic cranes line the basin." }
  - { name: Kunsthal, is: gallery, area: Centre, at: [51.9108, 4.4732], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Several shows on Koolhaas's ramps", about: "The programme swings from fashion to old masters." }
  - { name: Historic Delfshaven, is: quarter, area: Delfshaven, at: [51.9085, 4.4490], fame: 3, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Where the Pilgrims set out in 1620", about: "One canal keeps its gables, a windmill and a brewery." }
  - { name: Witte de Withstraat, is: nightlife, area: Centre, at: [51.9155, 4.4770], fame: 3, minutes: 80, tags: [nightlife], setting: mixed, price: 0, hours: "16:00-01:00", best: evening, kids: dull,
      why: "The street for a night out", about: "Brown cafés and galleries stand side by side." }
eateries:
  - { name: Hotel New York, area: Kop van Zuid, at: [51.9041, 4.4845], cuisine: [dutch, seafood], price: 3, serves: [breakfast, lunch, dinner], hours: "08:00-22:00",
      why: "Oysters in the Holland America offices" }
  - { name: Bazar, area: Centre, at: [51.9157, 4.4782], cuisine: [middle-eastern], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "09:00-22:30", kids: great,
      why: "Heaped platters under lanterns" }
  - { name: Dudok, area: Centre, at: [51.9222, 4.4825], cuisine: [cafe], price: 2, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "09:00-18:00",
      why: "The city's standard apple pie" }
  - { name: De Ballentent, area: Centre, at: [51.9030, 4.4700], cuisine: [dutch], price: 1, serves: [lunch, dinner], hours: "11:00-21:30",
      why: "Meatballs in a dockers' pub" }
