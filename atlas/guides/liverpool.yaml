name: Liverpool
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [53.4045, -2.9870]
categories: [city]
tagline: Docks, cathedrals and four local lads
expect: "Liverpool has the monumental buildings of a port that once handled much of the world's trade, and talkative people to go with them. The centre is walkable and the national museums are free. The maritime and slavery museums are closed for rebuilding, and weekend nights are rowdy."
highlights: [The waterfront from the Mersey ferry, Live music at the Cavern, Two cathedrals on one street]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [8, 8, 10, 13, 16, 18, 20, 20, 18, 14, 11, 8]
  lowC: [3, 3, 4, 6, 8, 11, 13, 13, 11, 8, 5, 3]
  rainDays: [14, 11, 11, 10, 10, 10, 11, 12, 12, 14, 16, 15]
closingDays: Jan 1,Dec 25,Dec 26 off
transport: { mode: bus, kmh: 17, accessMinutes: 11, advice: "Walk the centre. Buses take bank cards, and Merseyrail trains run out to the coast.", links: [[Crosby, City centre, train, 45], [Crosby, Waterfront, train, 50]] }
areas:
  - { name: Waterfront, at: [53.4025, -2.9940], stay: true, about: "Brick docks and shipping offices along the Mersey." }
  - { name: City centre, at: [53.4070, -2.9840], stay: true, about: "Shops, clubs and civic temples." }
  - { name: Georgian Quarter, at: [53.4010, -2.9710], about: "Terraces and theatres along Hope Street." }
  - { name: Anfield, at: [53.4308, -2.9608], about: "Terraced streets round the football ground." }
  - { name: South Liverpool, at: [53.3820, -2.9350], about: "The leafy suburbs where the Beatles grew up." }
  - { name: Crosby, at: [53.4780, -3.0450], about: "The shore at the mouth of the river." }
hubs:
  - { name: Liverpool Lime Street, is: station, at: [53.4075, -2.9780], by: walk, minutes: 12, how: "The centre starts at the foot of the steps." }
  - { name: Liverpool John Lennon Airport, is: airport, code: LPL, at: [53.3372, -2.8545], by: bus, minutes: 45, how: "Bus 500 runs to Liverpool One bus station." }
dishes:
  - { name: scouse, for: meal, about: "A sailors' stew of meat and potato, with pickled beetroot." }
  - { name: salt and pepper chips, for: snack, about: "Chips tossed with chilli and onion in Chinese chip shops." }
  - { name: wet Nelly, for: snack, about: "A moist, spiced bread pudding." }
sights:
  - { name: Royal Albert Dock, is: quarter, area: Waterfront, at: [53.4003, -2.9925], fame: 5, minutes: 50, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Fireproof warehouses on red columns", about: "The dock of 1846 was rescued from dereliction in the 1980s." }
  - { name: The Beatles Story, is: museum, area: Waterfront, at: [53.3992, -2.9920], fame: 5, minutes: 100, tags: [music], setting: indoor, price: 2, hours: "10:00-17:00", book: advised,
      why: "From skiffle to the break-up", about: "Recreated rooms lead through Hamburg and Abbey Road." }
  - { name: Cavern Club, is: nightlife, area: City centre, at: [53.4064, -2.9880], fame: 4, minutes: 80, tags: [music, nightlife], setting: indoor, price: 1, hours: "11:00-24:00", best: evening, kids: no,
      why: "Singalongs in the rebuilt cellar", about: "Bands play all day on much of the original Mathew Street site." }
  - { name: Pier Head, aka: [Three Graces, Royal Liver Building], is: square, area: Waterfront, at: [53.4050, -2.9965], fame: 4, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Liver birds and bronze Beatles", about: "Three Edwardian head offices face the river." }
  - { name: Liverpool Cathedral, is: church, area: Georgian Quarter, at: [53.3975, -2.9733], fame: 4, minutes: 55, tags: [architecture, religion], setting: indoor, price: 0, hours: "10:00-17:30; Su 12:00-15:00",
      why: "Britain's biggest church", about: "Giles Gilbert Scott won the job at 22, and it took 74 years to build." }
  - { name: Mersey Ferry, is: boat, area: Waterfront, at: [53.4048, -2.9980], fame: 4, minutes: 60, tags: [views], setting: mixed, price: 2, hours: "10:00-16:00", kids: great,
      why: "The skyline, with the song", about: "River cruises leave on the hour." }
  - { name: Anfield Stadium, aka: [Anfield], is: stadium, area: Anfield, at: [53.4308, -2.9608], fame: 4, minutes: 120, tags: [sport], setting: mixed, price: 3, hours: "10:00-16:00", kids: great, book: required,
      why: "Touch the sign and sit in the Kop", about: "Tours and the club museum run except on match days." }
  - { name: Museum of Liverpool, is: museum, area: Waterfront, at: [53.4030, -2.9955], fame: 3, minutes: 90, tags: [history, local-life], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00", kids: great,
      why: "The city in its own voice", about: "Exhibits include a carriage from the lost overhead railway." }
  - { name: Walker Art Gallery, is: gallery, area: City centre, at: [53.4100, -2.9797], fame: 3, minutes: 85, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 10:00-17:00",
      why: "Rossetti, Rembrandt and Hockney", about: "It stands in a row of porticoes opposite St George's Hall." }
  - { name: Metropolitan Cathedral, is: church, area: Georgian Quarter, at: [53.4045, -2.9688], fame: 3, minutes: 30, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 09:30-16:30; Su 12:30-14:30",
      why: "A concrete crown of coloured light", about: "The round Catholic cathedral of 1967 sits on Lutyens's crypt." }
  - { name: Sefton Park, is: park, area: South Liverpool, at: [53.3820, -2.9370], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A lake and a Victorian palm house", about: "Penny Lane begins a few streets to the east." }
  - { name: Another Place, aka: [Crosby Beach], is: beach, area: Crosby, at: [53.4780, -3.0480], fame: 3, minutes: 70, tags: [art, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A hundred iron men facing the tide", about: "Antony Gormley's figures appear at low water; stay near the promenade, as the mud is dangerous." }
eateries:
  - { name: Philharmonic Dining Rooms, area: Georgian Quarter, at: [53.4018, -2.9705], cuisine: [pub], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-22:00",
      why: "Pies in the most ornate of pubs" }
  - { name: Mowgli Bold Street, area: City centre, at: [53.4030, -2.9775], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:30",
      why: "Tiffin tins at the original branch" }
  - { name: Ma Boyle's, area: Waterfront, at: [53.4067, -2.9938], cuisine: [british, pub], price: 2, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Scouse behind the Liver Building" }
  - { name: Leaf, area: City centre, at: [53.4032, -2.9778], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-21:00",
      why: "Loose tea in an old cinema" }
