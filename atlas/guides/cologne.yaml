name: Cologne
aka: [Köln, Koeln, Colonia]
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [50.9390, 6.9570]
categories: [city]
tagline: Twin spires and small glasses of beer
expect: >-
  A colossal cathedral stands beside the station in a city otherwise flattened in the war and rebuilt in a hurry.
  People come for brewery halls, art and easy company more than for looks. Several museums are shut for long works, and Carnival closes most of the rest for a week before Lent.
highlights: [The cathedral from the station steps, Kölsch that keeps coming until you cover the glass, Sunset from the Deutz bank]
bestMonths: [5, 6, 7, 8, 9, 12]
nights: [2, 3]
climate:
  highC: [6, 7, 11, 16, 20, 23, 25, 24, 20, 15, 10, 7]
  lowC: [0, 0, 2, 5, 8, 11, 14, 13, 10, 7, 3, 1]
  rainDays: [12, 10, 11, 9, 10, 10, 11, 10, 10, 10, 12, 13]
closingDays: Jan 1,Dec 24,Dec 25,Dec 31 off
transport: { mode: tram, kmh: 20, accessMinutes: 10, advice: "The centre is walkable, and KVB trams run underground through it. Buy tickets from machines or the app before riding." }
areas:
  - { name: Altstadt, at: [50.9385, 6.9590], stay: true, about: "Brewery halls and museums between the cathedral and the Rhine." }
  - { name: Deutz, at: [50.9395, 6.9720], about: "The right bank, which has the view." }
  - { name: Neustadt, at: [50.9380, 6.9360], stay: true, about: "Nineteenth-century streets outside the ring road." }
  - { name: Riehl, at: [50.9590, 6.9730], about: "A green riverside district to the north." }
hubs:
  - { name: Cologne Bonn Airport, is: airport, code: CGN, at: [50.8790, 7.1195], by: train, minutes: 25, how: "S-Bahn and regional trains reach the main station in 15 minutes." }
  - { name: Köln Hauptbahnhof, is: station, at: [50.9430, 6.9587], by: walk, minutes: 7, how: "The front door opens on the cathedral steps." }
dishes:
  - { name: Kölsch, for: drink, about: "Pale beer in slim glasses, tallied in pencil on your mat." }
  - { name: Himmel un Ääd, for: meal, about: "Fried black pudding on mashed potato with apple." }
  - { name: a Halver Hahn, for: snack, diets: [vegetarian], about: "A rye roll with aged Gouda, despite a name meaning half a chicken." }
sights:
  - { name: Cologne Cathedral, aka: [Kölner Dom], is: church, area: Altstadt, at: [50.9413, 6.9575], fame: 5, minutes: 70, tags: [architecture, religion, art], setting: indoor, price: 2, hours: "Mo-Sa 10:00-17:00; Su 13:30-16:00",
      why: "Six centuries in the building", about: "The Gothic giant holds the gold shrine of the Magi and a window by Gerhard Richter.", tip: "Large bags are refused. The south tower is a separate climb of 533 steps." }
  - { name: Old Town riverfront, aka: [Fischmarkt], is: quarter, area: Altstadt, at: [50.9385, 6.9625], fame: 5, minutes: 60, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Narrow gables under Great St Martin", about: "Rebuilt lanes run from the Alter Markt to lawns by the Rhine." }
  - { name: Museum Ludwig, is: gallery, area: Altstadt, at: [50.9408, 6.9602], fame: 4, minutes: 110, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Pop art and a great deal of Picasso", about: "A chocolate maker's modern collection, strong too on German Expressionists." }
  - { name: Chocolate Museum, aka: [Schokoladenmuseum], is: museum, area: Altstadt, at: [50.9321, 6.9643], fame: 4, minutes: 100, tags: [food, history], setting: indoor, price: 2, hours: "10:00-18:00; Jan-Mar,Nov Mo off", kids: great, book: advised,
      why: "A production line and a fountain to dip in", about: "Cocoa from tree to wrapper, on a spit in the old harbour." }
  - { name: Hohenzollern Bridge, is: landmark, area: Altstadt, at: [50.9414, 6.9657], fame: 4, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7",
      why: "Trains, padlocks and the Rhine", about: "A footway follows the railway arches straight towards the cathedral choir." }
  - { name: KölnTriangle, is: viewpoint, area: Deutz, at: [50.9404, 6.9718], fame: 4, minutes: 35, tags: [views], setting: outdoor, price: 1, hours: "12:00-20:00", best: sunset,
      why: "Level with the spires, by lift", about: "A glass-walled roof a hundred metres above the right bank." }
  - { name: EL-DE Haus, aka: [NS Documentation Centre], is: museum, area: Altstadt, at: [50.9407, 6.9503], fame: 4, minutes: 90, tags: [history], setting: indoor, price: 1, hours: "Tu-Fr 10:00-18:00; Sa,Su 11:00-18:00", kids: no,
      why: "Prisoners' words on Gestapo cell walls", about: "The secret police headquarters now documents the city under the Nazis." }
  - { name: Kolumba, is: gallery, area: Altstadt, at: [50.9384, 6.9542], fame: 3, minutes: 70, tags: [art, architecture], setting: indoor, price: 1, hours: "We-Mo 12:00-17:00; Aug 15-Sep 14 off", kids: dull,
      why: "Zumthor's brickwork over a bombed church", about: "The archdiocese pairs medieval and modern pieces without labels." }
  - { name: St Gereon's Basilica, is: church, area: Altstadt, at: [50.9432, 6.9459], fame: 3, minutes: 30, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:30; Su 13:00-17:30",
      why: "A ten-sided dome on Roman walls", about: "The most unusual of the city's twelve Romanesque churches." }
  - { name: Belgian Quarter, aka: [Belgisches Viertel], is: nightlife, area: Neustadt, at: [50.9388, 6.9345], fame: 3, minutes: 75, tags: [nightlife, local-life], setting: mixed, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Small bars away from the stag parties", about: "Independent shops and cafés surround Brüsseler Platz." }
  - { name: Cologne Zoo, is: zoo, area: Riehl, at: [50.9583, 6.9733], fame: 3, minutes: 180, tags: [animals], setting: outdoor, price: 3, hours: "09:00-17:00", kids: great, everyDay: true,
      why: "An elephant herd and a baboon rock", about: "Founded in 1860, with an aquarium on the same ticket." }
  - { name: Flora botanical garden, is: garden, area: Riehl, at: [50.9590, 6.9712], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00; Apr-Sep 08:00-20:00",
      why: "Camellias and fountains, free", about: "Formal beds and old trees around a glass-roofed hall." }
eateries:
  - { name: Früh am Dom, area: Altstadt, at: [50.9398, 6.9570], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "11:00-23:00", why: "A warren of beer halls by the cathedral" }
  - { name: Brauerei Päffgen, area: Neustadt, at: [50.9408, 6.9425], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "Tu-Su 12:00-23:00", why: "Kölsch brewed behind the dining room" }
  - { name: Brauerei zur Malzmühle, area: Altstadt, at: [50.9344, 6.9606], cuisine: [german], price: 2, serves: [dinner], hours: "17:00-23:00", why: "Sauerbraten at scrubbed tables" }
  - { name: Habibi, area: Neustadt, at: [50.9297, 6.9378], cuisine: [middle-eastern], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "11:30-24:00", why: "Student falafel with cinnamon tea" }
