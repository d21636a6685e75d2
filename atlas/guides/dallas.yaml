name: Dallas
aka: [Dallas-Fort Worth]
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [32.7820, -96.7990]
categories: [city]
tagline: Dealey Plaza, big art and barbecue
expect: "Dallas is a glossy business city that is still defined by one day in 1963. Its arts district is excellent and compact, while the cowboys are in Fort Worth, most of an hour west. Downtown is quiet after work, and summer heat is punishing."
highlights: [The sixth-floor window, Sculpture in the Nasher's garden, Longhorns in the Fort Worth Stockyards]
bestMonths: [3, 4, 10, 11]
nights: [2, 3]
climate:
  highC: [14, 16, 21, 25, 29, 33, 36, 36, 32, 26, 20, 15]
  lowC: [3, 5, 9, 13, 18, 23, 25, 25, 21, 14, 8, 4]
  rainDays: [5, 5, 6, 6, 8, 6, 4, 4, 4, 6, 5, 5]
closingDays: Dec 25 off
transport: { mode: car, kmh: 33, accessMinutes: 8, advice: "DART trains and a free vintage tram cover the centre. Drive or use ride apps for the rest.", links: [[Downtown, Fort Worth, car, 50], [Arts District, Fort Worth, car, 50], [Deep Ellum, Fort Worth, car, 55], [Oak Cliff, Fort Worth, car, 50], [White Rock Lake, Fort Worth, car, 60]] }
areas:
  - { name: Downtown, at: [32.7790, -96.8020], stay: true, about: "Old hotels and office towers." }
  - { name: Arts District, aka: [Uptown], at: [32.7890, -96.8010], stay: true, about: "Museums beside a park over the motorway." }
  - { name: Deep Ellum, at: [32.7840, -96.7840], about: "The old blues quarter." }
  - { name: Oak Cliff, at: [32.7490, -96.8280], about: "Low streets across the Trinity." }
  - { name: White Rock Lake, at: [32.8230, -96.7170], about: "Parkland to the north-east." }
  - { name: Fort Worth, at: [32.7690, -97.3560], about: "The neighbouring cattle town." }
hubs:
  - { name: Dallas Fort Worth Airport, is: airport, code: DFW, at: [32.8975, -97.0400], by: train, minutes: 65, how: "The DART Orange Line leaves from Terminal A." }
  - { name: Love Field, is: airport, code: DAL, at: [32.8440, -96.8490], by: taxi, minutes: 20, how: "It is ten kilometres from downtown by cab." }
dishes:
  - { name: brisket tacos, for: meal, about: "Braised beef with poblano and a cup of gravy." }
  - { name: chicken-fried steak, for: meal, about: "Beef in batter under peppery white sauce." }
  - { name: a frozen margarita, for: drink, about: "The machine for it was rigged up here in 1971." }
sights:
  - { name: Sixth Floor Museum, aka: [Sixth Floor Museum at Dealey Plaza], is: museum, area: Downtown, at: [32.7798, -96.8085], fame: 5, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "We-Su 10:00-17:00", book: advised, kids: dull,
      why: "The room Oswald fired from", about: "Kennedy's last day is traced minute by minute in the book depository." }
  - { name: Dealey Plaza, is: square, area: Downtown, at: [32.7787, -96.8085], fame: 5, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Smaller than it looks on film", about: "The grassy knoll is unchanged, and Elm Street still carries fast traffic." }
  - { name: Dallas Museum of Art, is: gallery, area: Arts District, at: [32.7877, -96.8010], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 0, hours: "We-Su 11:00-17:00",
      why: "Church's Icebergs and a Riviera villa", about: "Rooms from Coco Chanel's house are rebuilt round their Impressionists." }
  - { name: Nasher Sculpture Center, is: gallery, area: Arts District, at: [32.7882, -96.8002], fame: 4, minutes: 70, tags: [art], setting: mixed, price: 1, hours: "We-Su 11:00-17:00",
      why: "Serra and Picasso among live oaks", about: "Renzo Piano's glass-roofed bays open onto a walled garden." }
  - { name: Perot Museum, aka: [Perot Museum of Nature and Science], is: museum, area: Arts District, at: [32.7869, -96.8066], fame: 4, minutes: 150, tags: [science], setting: indoor, price: 2, hours: "We-Mo 10:00-17:00; Su 11:00-17:00", kids: great,
      why: "Race a T. rex, ride an earthquake", about: "An escalator in a glass box climbs the outside of the cube." }
  - { name: Reunion Tower, is: viewpoint, area: Downtown, at: [32.7755, -96.8089], fame: 4, minutes: 50, tags: [views], setting: mixed, price: 3, hours: "12:00-20:00", best: sunset,
      why: "The ball on the skyline", about: "An outdoor deck circles inside its lattice." }
  - { name: Dallas Arboretum, is: garden, area: White Rock Lake, at: [32.8225, -96.7165], fame: 4, minutes: 140, tags: [nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great,
      why: "Tulips in spring, pumpkins in autumn", about: "Two old estates run down to the lake." }
  - { name: Klyde Warren Park, is: park, area: Arts District, at: [32.7894, -96.8017], fame: 3, minutes: 35, tags: [local-life], setting: outdoor, price: 0, hours: "06:00-23:00", kids: great, everyDay: true,
      why: "Food trucks on top of a freeway", about: "Children run through the fountains at both ends." }
  - { name: Fort Worth Stockyards, is: quarter, area: Fort Worth, at: [32.7890, -97.3470], fame: 4, minutes: 150, tags: [history, animals], setting: outdoor, price: 0, hours: "10:00-20:00", kids: great,
      why: "A cattle drive down a brick street", about: "The longhorns amble by at 11:30 and 16:00." }
  - { name: Kimbell Art Museum, is: gallery, area: Fort Worth, at: [32.7486, -97.3650], fame: 4, minutes: 90, tags: [art, architecture], setting: indoor, price: 0, hours: "Tu-Th,Sa 10:00-17:00; Fr,Su 12:00-17:00",
      why: "Caravaggio under Kahn's silver vaults", about: "The small collection includes Michelangelo's first known painting." }
  - { name: Deep Ellum, is: nightlife, area: Deep Ellum, at: [32.7843, -96.7840], fame: 3, minutes: 90, tags: [music, nightlife], setting: mixed, price: 0, hours: "17:00-24:00", best: evening, kids: no,
      why: "Murals and small music clubs", about: "Elm Street gets rowdy after midnight at weekends." }
  - { name: Bishop Arts District, is: quarter, area: Oak Cliff, at: [32.7490, -96.8283], fame: 3, minutes: 70, tags: [shopping, food], setting: outdoor, price: 0, hours: "11:00-21:00",
      why: "Pie and bookshops at an old tram stop", about: "These few blocks are the most walkable in the city." }
eateries:
  - { name: Pecan Lodge, area: Deep Ellum, at: [32.7837, -96.7838], cuisine: [barbecue], price: 2, serves: [lunch], hours: "Tu-Su 11:00-15:00",
      why: "Beef ribs and burnt ends" }
  - { name: El Fenix, area: Arts District, at: [32.7855, -96.8055], cuisine: [tex-mex], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", kids: great,
      why: "Enchiladas from a firm founded in 1918" }
  - { name: Lockhart Smokehouse, area: Oak Cliff, at: [32.7494, -96.8285], cuisine: [barbecue], price: 2, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Sausage on butcher's paper" }
  - { name: Joe T. Garcia's, area: Fort Worth, at: [32.7848, -97.3485], cuisine: [tex-mex], price: 2, serves: [lunch, dinner], hours: "11:00-14:30,17:00-22:00",
      why: "Fajitas in a huge garden; bring cash" }
