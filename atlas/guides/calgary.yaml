name: Calgary
depth: short
country: CA
region: north-america
timeZone: America/Edmonton
at: [51.0455, -114.0650]
categories: [city]
tagline: Oil towers between prairie and peaks
expect: "Most people pass through Calgary on the way to Banff, but its river paths and new public buildings earn it a couple of days. For ten days in July the Stampede puts everyone in hats and doubles hotel rates. Winter swings between deep cold and sudden warm winds."
highlights: [Steam trains at Heritage Park, The cedar hall of the Central Library, A walk along the Bow]
bestMonths: [6, 7, 8, 9]
nights: [1, 3]
climate:
  highC: [-1, 0, 4, 11, 16, 20, 24, 23, 18, 11, 4, -1]
  lowC: [-13, -12, -8, -2, 3, 8, 10, 9, 5, -1, -8, -12]
  rainDays: [3, 3, 4, 5, 7, 10, 8, 7, 6, 4, 4, 3]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 32, accessMinutes: 7, advice: "The CTrain is free along 7th Avenue and continues to the zoo. Heated walkways link downtown blocks on weekdays." }
areas:
  - { name: Downtown, at: [51.0470, -114.0660], stay: true, about: "Towers on the south bank of the Bow." }
  - { name: Inglewood, at: [51.0440, -114.0320], about: "The oldest high street, near the zoo." }
  - { name: Glenmore, at: [50.9830, -114.1020], about: "A reservoir in the south-west." }
hubs:
  - { name: Calgary Airport, is: airport, code: YYC, at: [51.1320, -114.0100], by: taxi, minutes: 25, how: "Bus 300 also goes downtown in about 45 minutes." }
dishes:
  - { name: Alberta beef, for: meal, about: "Barley-fed steak from the ranches nearby." }
  - { name: ginger beef, for: meal, about: "Crisp sweet strips invented in a local Chinese kitchen." }
  - { name: a Caesar, for: drink, about: "Vodka with tomato and clam juice, first mixed here." }
sights:
  - { name: Calgary Tower, is: viewpoint, area: Downtown, at: [51.0443, -114.0631], fame: 5, minutes: 50, tags: [views], setting: indoor, price: 2, hours: "10:00-21:00", kids: great,
      why: "A glass floor and the far Rockies", about: "Office blocks have outgrown it since 1968." }
  - { name: Heritage Park, aka: [Heritage Park Historical Village], is: museum, area: Glenmore, at: [50.9830, -114.1020], fame: 5, minutes: 240, tags: [history], setting: outdoor, price: 2, hours: "May 24-Aug We-Su 10:00-17:00; Jul-Aug 10:00-17:00; Sep Sa,Su 10:00-17:00", kids: great,
      why: "A prairie town with its own railway", about: "Admission includes antique fairground rides." }
  - { name: Calgary Zoo, is: zoo, area: Inglewood, at: [51.0470, -114.0300], fame: 4, minutes: 190, tags: [animals], setting: mixed, price: 3, hours: "09:00-17:00", kids: great,
      why: "Grizzlies at a safe distance", about: "King penguins go for a walk on cold mornings." }
  - { name: Studio Bell, aka: [National Music Centre], is: museum, area: Downtown, at: [51.0446, -114.0527], fame: 4, minutes: 110, tags: [music, architecture], setting: indoor, price: 2, hours: "Th-Su 10:00-17:00", kids: great,
      why: "Synthesisers and a silent-film organ", about: "Glazed terracotta curves round five floors of Canadian music." }
  - { name: Central Library, aka: [Calgary Central Library], is: landmark, area: Downtown, at: [51.0453, -114.0550], fame: 4, minutes: 45, tags: [architecture], setting: indoor, price: 0, hours: "09:00-17:00; Su 12:00-17:00",
      why: "Trains run through its basement", about: "Timber stairs spiral up to an eye-shaped skylight." }
  - { name: Prince's Island Park, is: park, area: Downtown, at: [51.0553, -114.0700], fame: 4, minutes: 55, tags: [nature], setting: outdoor, price: 0, hours: "05:00-23:00", everyDay: true,
      why: "Poplars in a glacier-green river", about: "A wetland trail loops round its east end." }
  - { name: Peace Bridge, is: landmark, area: Downtown, at: [51.0539, -114.0789], fame: 3, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Calatrava's red tube", about: "Cross it for the cafés of Kensington." }
  - { name: Stephen Avenue, is: quarter, area: Downtown, at: [51.0456, -114.0650], fame: 3, minutes: 45, tags: [history, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Sandstone banks turned into bars", about: "The town rebuilt in stone after a fire in 1886." }
  - { name: Sam Centre, is: museum, area: Downtown, at: [51.0405, -114.0500], fame: 3, minutes: 70, tags: [history, sport], setting: indoor, price: 2, hours: "We-Su 10:00-17:00",
      why: "The Stampede, out of season", about: "A wraparound film puts you among the chuckwagons." }
  - { name: Inglewood shops, is: quarter, area: Inglewood, at: [51.0420, -114.0370], fame: 3, minutes: 65, tags: [shopping, local-life], setting: mixed, price: 0, hours: "11:00-18:00",
      why: "Records, knives and cowboy hats", about: "Small breweries fill the side streets off 9th Avenue." }
  - { name: TELUS Spark, is: museum, area: Inglewood, at: [51.0538, -114.0245], fame: 2, minutes: 140, tags: [science], setting: indoor, price: 2, hours: "We-Su 10:00-16:00", kids: great,
      why: "Build things, then see the dome show", about: "Younger children have a water-play room." }
  - { name: McHugh Bluff, is: viewpoint, area: Downtown, at: [51.0590, -114.0690], fame: 2, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "The skyline from Crescent Road", about: "Joggers train on its long staircase." }
eateries:
  - { name: Caesar's Steak House, area: Downtown, at: [51.0498, -114.0725], cuisine: [steakhouse], price: 4, serves: [lunch, dinner], hours: "Mo-Fr 11:30-22:00; Sa 16:30-22:00", book: advised,
      why: "Red leather and rib-eye since 1972" }
  - { name: River Café, area: Downtown, at: [51.0550, -114.0718], cuisine: [canadian], price: 4, serves: [lunch, dinner], hours: "11:30-21:00; Jan off", book: advised,
      why: "Bison in a fishing lodge on the island" }
  - { name: Silver Dragon, area: Downtown, at: [51.0507, -114.0620], cuisine: [chinese], price: 2, serves: [lunch, dinner], hours: "10:30-20:30", kids: great,
      why: "Dim sum and ginger beef in Chinatown" }
  - { name: Ten Foot Henry, area: Downtown, at: [51.0413, -114.0658], cuisine: [canadian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", book: advised,
      why: "Mostly vegetables, in a beef town" }
  - { name: Spolumbo's, area: Inglewood, at: [51.0412, -114.0335], cuisine: [deli], price: 1, serves: [lunch], hours: "Mo-Sa 10:00-16:00",
      why: "Sausages by three ex-footballers" }
