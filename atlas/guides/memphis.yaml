name: Memphis
aka: [Memphis Tennessee]
depth: short
country: US
region: north-america
timeZone: America/Chicago
at: [35.1420, -90.0520]
categories: [city]
tagline: Soul, ribs and the Mississippi
expect: "Blues, rock and roll and Southern soul were all recorded in small rooms here, and you can stand in them. The motel where King was killed is now a great museum. Memphis is poor and has high crime, so ride between districts and leave nothing in a car."
highlights: [The Lorraine Motel, Graceland's Jungle Room, The microphone at Sun Studio]
bestMonths: [4, 5, 9, 10]
nights: [2, 3]
climate:
  highC: [10, 13, 18, 23, 28, 32, 33, 33, 30, 24, 17, 12]
  lowC: [1, 3, 7, 12, 17, 21, 23, 23, 19, 12, 6, 2]
  rainDays: [8, 8, 9, 8, 9, 7, 7, 6, 5, 6, 8, 9]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 35, accessMinutes: 7, advice: "Main Street and Beale are walkable. Buses are sparse, so use ride apps for the studios and Graceland." }
areas:
  - { name: Downtown, at: [35.1410, -90.0520], stay: true, about: "The old cotton district on the bluff." }
  - { name: Midtown, at: [35.1400, -89.9940], about: "Porches and cafés near Overton Park." }
  - { name: Soulsville, at: [35.1157, -90.0313], about: "A worn neighbourhood with a famous studio." }
  - { name: Whitehaven, at: [35.0470, -90.0250], about: "Elvis's suburb, by the airport." }
hubs:
  - { name: Memphis Airport, is: airport, code: MEM, at: [35.0445, -89.9815], by: taxi, minutes: 20, how: "Cabs and ride apps stop outside baggage claim." }
dishes:
  - { name: dry ribs, for: meal, about: "Pork ribs crusted with paprika rub and no sauce." }
  - { name: a pulled pork sandwich, for: meal, about: "The coleslaw goes inside the bun." }
  - { name: banana pudding, for: snack, diets: [vegetarian], about: "Custard layered with vanilla wafers." }
sights:
  - { name: Graceland, is: museum, area: Whitehaven, at: [35.0470, -90.0260], fame: 5, minutes: 210, tags: [music, history], setting: mixed, price: 4, hours: "09:00-16:00", book: advised,
      why: "Elvis's home, stopped in 1977", about: "His cars, jumpsuits and jets are in halls across the road." }
  - { name: National Civil Rights Museum, aka: [Lorraine Motel], is: museum, area: Downtown, at: [35.1345, -90.0576], fame: 5, minutes: 170, tags: [history], setting: indoor, price: 2, hours: "We-Mo 09:00-17:00", book: advised,
      why: "The long road to Room 306", about: "Buses, cells and lunch counters lead up to King's last evening." }
  - { name: Beale Street, is: nightlife, area: Downtown, at: [35.1395, -90.0520], fame: 5, minutes: 100, tags: [music, nightlife], setting: mixed, price: 0, hours: "11:00-01:00", best: evening, kids: dull,
      why: "Three blocks of neon and blues bands", about: "Late at weekends it is for over-21s only." }
  - { name: Sun Studio, is: museum, area: Downtown, at: [35.1392, -90.0377], fame: 4, minutes: 65, tags: [music], setting: indoor, price: 2, hours: "10:00-17:15",
      why: "The room where Elvis first recorded", about: "Hourly tours play session tapes, and under-fives are not admitted." }
  - { name: Stax Museum, aka: [Stax Museum of American Soul Music], is: museum, area: Soulsville, at: [35.1157, -90.0313], fame: 4, minutes: 100, tags: [music], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Otis Redding's sloping studio floor", about: "Isaac Hayes's gold-trimmed Cadillac revolves near the end." }
  - { name: Peabody duck march, aka: [Peabody Hotel], is: show, area: Downtown, at: [35.1425, -90.0518], fame: 4, minutes: 40, tags: [animals], setting: indoor, price: 0, hours: "10:30-11:20,16:30-17:20", kids: great, everyDay: true,
      why: "Five mallards take the lift", about: "They walk a red carpet to the lobby fountain at eleven and leave at five." }
  - { name: Rock 'n' Soul Museum, is: museum, area: Downtown, at: [35.1385, -90.0515], fame: 3, minutes: 70, tags: [music, history], setting: indoor, price: 2, hours: "We-Su 10:00-17:00",
      why: "How sharecroppers' songs met", about: "The audio guide doubles as a jukebox." }
  - { name: Tom Lee Park, is: park, area: Downtown, at: [35.1385, -90.0620], fame: 3, minutes: 50, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-20:00", best: sunset, kids: great, everyDay: true,
      why: "Barges and a giant otter to climb", about: "It is named for a Black boatman who saved 32 people in 1925." }
  - { name: Memphis Pyramid, is: viewpoint, area: Downtown, at: [35.1556, -90.0520], fame: 3, minutes: 60, tags: [views, shopping], setting: indoor, price: 1, hours: "10:00-19:00", kids: great,
      why: "A fishing shop with an indoor swamp", about: "A free-standing lift rises to glass decks at the apex." }
  - { name: Memphis Zoo, is: zoo, area: Midtown, at: [35.1500, -89.9940], fame: 3, minutes: 170, tags: [animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great,
      why: "Hippos behind an Egyptian gate", about: "It borders the old-growth forest of Overton Park." }
  - { name: Big River Crossing, is: viewpoint, area: Downtown, at: [35.1290, -90.0740], fame: 2, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "06:00-22:00", daylight: true,
      why: "Walk to Arkansas beside freight trains", about: "A path nearly a mile long hangs off the Harahan Bridge." }
  - { name: Slave Haven, aka: [Burkle Estate], is: museum, area: Downtown, at: [35.1650, -90.0435], fame: 2, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "Tu-Sa 10:00-16:00",
      why: "A cellar said to have hidden runaways", about: "Guides use the cottage to explain the city's slave trade." }
eateries:
  - { name: Charlie Vergos' Rendezvous, area: Downtown, at: [35.1433, -90.0515], cuisine: [barbecue], price: 2, serves: [dinner], hours: "Tu-Sa 16:30-21:00",
      why: "Charcoal ribs down an alley" }
  - { name: Central BBQ Downtown, area: Downtown, at: [35.1340, -90.0570], cuisine: [barbecue], price: 2, serves: [lunch, dinner], hours: "11:00-20:00", kids: great,
      why: "Barbecue nachos behind the Lorraine" }
  - { name: Gus's Fried Chicken, area: Downtown, at: [35.1380, -90.0578], cuisine: [southern], price: 1, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "A thin, spicy crust on Front Street" }
  - { name: Arcade Restaurant, area: Downtown, at: [35.1327, -90.0590], cuisine: [diner], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-14:00",
      why: "Sweet-potato pancakes since 1919" }
