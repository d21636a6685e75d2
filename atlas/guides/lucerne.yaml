name: Lucerne
aka: [Luzern, Lucerna]
depth: short
country: CH
region: europe
timeZone: Europe/Zurich
at: [47.0515, 8.3070]
categories: [city, adventure]
tagline: Wooden bridges and paddle steamers
expect: "Lucerne's painted old town takes half a day, and the rest of a stay goes on the lake and the mountain railways round it. Tour groups are thick in summer. Summit fares are steep and wasted in cloud, so look at the webcams before buying."
highlights: [The Chapel Bridge early in the morning, A steamer on the lake, The top of Pilatus or Rigi]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [4, 6, 11, 15, 20, 23, 25, 24, 20, 14, 8, 4]
  lowC: [-2, -2, 1, 5, 9, 13, 14, 14, 11, 7, 2, -1]
  rainDays: [10, 9, 11, 11, 13, 14, 13, 13, 10, 10, 10, 11]
transport: { mode: bus, kmh: 18, accessMinutes: 9, advice: "Hotel guests get a card for free city buses. Boats leave from the piers in front of the station." }
areas:
  - { name: Old Town, at: [47.0530, 8.3065], stay: true, about: "Both banks of the Reuss, by the station." }
  - { name: Lido, at: [47.0525, 8.3360], about: "The far end of the hotel promenade." }
  - { name: Kriens, at: [47.0305, 8.2775], about: "A suburb at the foot of Pilatus." }
hubs:
  - { name: Lucerne station, is: station, at: [47.0502, 8.3102], by: walk, minutes: 5, how: "The Chapel Bridge is just to the left." }
  - { name: Zurich Airport, is: airport, code: ZRH, at: [47.4505, 8.5620], by: train, minutes: 80, how: "Trains run twice an hour, some direct." }
dishes:
  - { name: Chügelipastete, for: meal, about: "A pastry case of veal, mushrooms and raisins." }
  - { name: Älplermagronen, for: meal, diets: [vegetarian], about: "Macaroni, potato and cheese with apple sauce." }
  - { name: Birnenweggen, for: snack, about: "A roll filled with spiced dried pear." }
sights:
  - { name: Chapel Bridge, aka: [Kapellbrücke], is: landmark, area: Old Town, at: [47.0517, 8.3075], fame: 5, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A roofed bridge with painted gables", about: "Charred panels show where the fire of 1993 reached." }
  - { name: Mount Pilatus cableway, is: ride, area: Kriens, at: [47.0303, 8.2775], fame: 5, minutes: 220, tags: [views, nature], setting: outdoor, price: 4, hours: "09:00-16:30; Oct 18-Nov 14 off", best: morning, kids: great,
      why: "From a bus stop to over 2,000 metres", about: "From May to November you can come down by the steepest rack railway in the world." }
  - { name: Lake Lucerne cruise, is: boat, area: Old Town, at: [47.0513, 8.3110], fame: 4, minutes: 70, tags: [views], setting: mixed, price: 3, hours: "11:00-16:30; May-Sep 09:30-18:30", kids: great,
      why: "Bays that wind like fjords", about: "Five Edwardian-era paddle steamers join the fleet in summer." }
  - { name: Rigi by boat and rack railway, is: ride, area: Old Town, at: [47.0514, 8.3103], fame: 4, minutes: 330, tags: [views, nature], setting: outdoor, price: 4, hours: "09:00-18:00", best: morning, daylight: true,
      why: "Europe's first mountain railway", about: "Sail from Pier 1 to Vitznau, where the train waits for the boat." }
  - { name: Lion Monument, aka: [Löwendenkmal], is: landmark, area: Old Town, at: [47.0583, 8.3108], fame: 4, minutes: 20, tags: [art, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A dying lion cut into a cliff", about: "It mourns the Swiss Guards killed in Paris in 1792." }
  - { name: Old Town squares, aka: [Weinmarkt, Spreuer Bridge], is: quarter, area: Old Town, at: [47.0522, 8.3043], fame: 4, minutes: 55, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Frescoed fronts and a Dance of Death", about: "The walk ends at the second covered bridge, by the weir." }
  - { name: Swiss Museum of Transport, aka: [Verkehrshaus], is: museum, area: Lido, at: [47.0528, 8.3358], fame: 4, minutes: 210, tags: [science], setting: mixed, price: 3, hours: "10:00-17:00", kids: great,
      why: "Locomotives, airliners and simulators", about: "The country's most visited museum easily fills a wet day." }
  - { name: Musegg Wall, aka: [Museggmauer], is: castle, area: Old Town, at: [47.0545, 8.3040], fame: 3, minutes: 50, tags: [history, views], setting: outdoor, price: 0, hours: "Apr-Oct 08:00-19:00", effort: moderate, kids: great,
      why: "Towers with a clock that strikes early", about: "Four of the nine can be climbed." }
  - { name: Rosengart Collection, is: gallery, area: Old Town, at: [47.0495, 8.3072], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 2, hours: "11:00-17:00", kids: dull,
      why: "Late Picassos and over 100 Klees", about: "A dealer who sat for Picasso put her pictures in an old bank." }
  - { name: Jesuit Church, is: church, area: Old Town, at: [47.0506, 8.3052], fame: 3, minutes: 20, tags: [religion], setting: indoor, price: 0, hours: "10:00-16:30",
      why: "Pink and white stucco on the river", about: "It was the first large baroque church in Switzerland." }
  - { name: Glacier Garden, aka: [Gletschergarten], is: museum, area: Old Town, at: [47.0589, 8.3103], fame: 3, minutes: 80, tags: [science], setting: mixed, price: 2, hours: "10:00-17:00", kids: great,
      why: "Ice Age potholes and a mirror maze", about: "A passage also leads through the sandstone hill." }
  - { name: Riverside market, is: market, area: Old Town, at: [47.0518, 8.3062], fame: 2, minutes: 30, tags: [food], setting: outdoor, price: 0, hours: "Tu,Sa 07:00-12:30; Jan 1,Dec 25,Dec 26 off", best: morning,
      why: "Alp cheese under the arcades", about: "Farmers line both quays." }
eateries:
  - { name: Wirtshaus Galliker, area: Old Town, at: [47.0510, 8.2995], cuisine: [swiss], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 11:30-14:00,18:00-22:00; Jul 15-Aug 15 off", book: advised,
      why: "The local veal pie, done properly" }
  - { name: Rathaus Brauerei, area: Old Town, at: [47.0520, 8.3060], cuisine: [swiss], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-22:00",
      why: "House beer facing the bridge" }
  - { name: Old Swiss House, area: Old Town, at: [47.0570, 8.3110], cuisine: [swiss], price: 4, serves: [lunch, dinner], hours: "Tu-Sa 11:30-14:00,18:00-22:00; Feb off", book: advised,
      why: "Schnitzel fried at your table" }
  - { name: Tibits, area: Old Town, at: [47.0503, 8.3100], cuisine: [vegetarian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "09:00-21:30", kids: great,
      why: "A buffet upstairs in the station" }
