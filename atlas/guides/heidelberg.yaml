name: Heidelberg
depth: short
country: DE
region: europe
timeZone: Europe/Berlin
at: [49.4115, 8.7060]
categories: [city]
tagline: A red ruin above a student town
expect: >-
  Germany's oldest university town came through the war unbombed, with one long street between the Neckar and a ruined castle.
  It takes a day or two, and coach parties fill it from late morning. The best views all need a climb or the funicular.
highlights: [The castle terrace and its giant barrel, Evening light from the Philosophers' Walk, Graffiti in the student prison]
bestMonths: [4, 5, 6, 9, 10]
nights: [1, 2]
climate:
  highC: [5, 7, 12, 17, 21, 24, 27, 26, 21, 16, 9, 6]
  lowC: [0, 0, 3, 6, 10, 14, 16, 15, 12, 8, 4, 1]
  rainDays: [10, 9, 9, 8, 10, 10, 10, 9, 8, 9, 10, 11]
closingDays: Jan 1,Dec 24,Dec 25 off
transport: { mode: bus, kmh: 17, accessMinutes: 10, advice: "Trams and buses meet at Bismarckplatz, where the pedestrian street begins. The castle ticket includes the lower funicular.", links: [[Altstadt, Königstuhl, cable-car, 35], [Neuenheim, Königstuhl, cable-car, 55]] }
areas:
  - { name: Altstadt, at: [49.4115, 8.7080], stay: true, about: "Baroque houses on a medieval plan under the castle." }
  - { name: Neuenheim, at: [49.4155, 8.6900], about: "Professors' villas and river lawns on the north bank." }
  - { name: Königstuhl, at: [49.4035, 8.7275], about: "The forested summit behind the town." }
hubs:
  - { name: Heidelberg Hauptbahnhof, is: station, at: [49.4037, 8.6757], by: bus, minutes: 20, how: "The old town is over two kilometres east, so take a bus or tram." }
  - { name: Frankfurt Airport, is: airport, code: FRA, at: [50.0505, 8.5715], by: train, minutes: 80, how: "Take a fast train to Mannheim and change to the S-Bahn." }
dishes:
  - { name: Maultaschen, for: meal, about: "Big pasta pockets of meat and spinach, in broth or fried with onion." }
  - { name: Käsespätzle, for: meal, diets: [vegetarian], about: "Soft egg noodles baked with cheese." }
  - { name: a Student's Kiss, for: snack, diets: [vegetarian], about: "Nougat on a wafer in dark chocolate, made here since 1863." }
sights:
  - { name: Heidelberg Castle, aka: [Schloss Heidelberg], is: castle, area: Altstadt, at: [49.4106, 8.7153], fame: 5, minutes: 130, tags: [history, architecture, views], setting: mixed, price: 2, hours: "09:00-18:00", best: morning, kids: great, effort: moderate,
      why: "The ruin the Romantics fell for", about: "Renaissance fronts wrecked by the French, with a huge wine barrel and a pharmacy museum." }
  - { name: Old Bridge, aka: [Alte Brücke], is: landmark, area: Altstadt, at: [49.4140, 8.7095], fame: 5, minutes: 25, tags: [views, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Twin gate towers and a brass monkey", about: "Nine sandstone arches have crossed the Neckar here since 1788." }
  - { name: Philosophers' Walk, aka: [Philosophenweg], is: viewpoint, area: Neuenheim, at: [49.4158, 8.7020], fame: 4, minutes: 75, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, daylight: true,
      why: "Town, bridge and castle in one frame", about: "A steep lane levels out among gardens on the sunny side of the valley." }
  - { name: Marktplatz and Hauptstrasse, is: quarter, area: Altstadt, at: [49.4121, 8.7104], fame: 4, minutes: 60, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "A mile of shops and student inns", about: "The carved Haus zum Ritter is the one mansion that survived the fire of 1693." }
  - { name: Student Prison, aka: [Studentenkarzer], is: museum, area: Altstadt, at: [49.4113, 8.7067], fame: 4, minutes: 35, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:30-16:00", kids: great,
      why: "Cells painted by proud offenders", about: "Until 1914 the university locked up its own duellists and drunks." }
  - { name: Church of the Holy Spirit, aka: [Heiliggeistkirche], is: church, area: Altstadt, at: [49.4121, 8.7095], fame: 3, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "Mo-Sa 11:00-17:00; Su 12:30-17:00",
      why: "Shops tucked between its buttresses", about: "A wall once split this Gothic hall between Catholics and Protestants." }
  - { name: Königstuhl summit, is: viewpoint, area: Königstuhl, at: [49.4035, 8.7275], fame: 3, minutes: 50, tags: [views, nature], setting: outdoor, price: 2, hours: "09:30-17:00", kids: great,
      why: "Wooden cars of 1907 to the top", about: "The upper funicular ends at forest trails and a view over the Rhine plain." }
  - { name: Palatinate Museum, aka: [Kurpfälzisches Museum], is: museum, area: Altstadt, at: [49.4114, 8.7026], fame: 2, minutes: 75, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Riemenschneider's twelve apostles", about: "Roman finds, porcelain and paintings in a baroque town house." }
  - { name: Neckar meadow, aka: [Neckarwiese], is: park, area: Neuenheim, at: [49.4125, 8.6860], fame: 2, minutes: 50, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Picnics, geese and a water playground", about: "The long riverside lawn where the town spends fine afternoons." }
  - { name: Untere Strasse, is: nightlife, area: Altstadt, at: [49.4123, 8.7075], fame: 2, minutes: 70, tags: [nightlife], setting: mixed, price: 0, hours: "19:00-01:00", best: evening, kids: no,
      why: "The students' pub street", about: "Small bars stand door to door west of the market square." }
eateries:
  - { name: Zum Roten Ochsen, area: Altstadt, at: [49.4127, 8.7137], cuisine: [german], price: 2, serves: [dinner], hours: "Tu-Sa 17:30-22:00", book: advised, why: "A student inn in one family since 1839" }
  - { name: Kulturbrauerei, area: Altstadt, at: [49.4133, 8.7133], cuisine: [german], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:00", why: "House beer under a painted ceiling" }
  - { name: Vetter's Brauhaus, area: Altstadt, at: [49.4128, 8.7096], cuisine: [german], price: 2, serves: [lunch, dinner, drinks], hours: "11:30-23:00", why: "Sausages beside the copper kettles" }
  - { name: Café Gundel, area: Altstadt, at: [49.4122, 8.7122], cuisine: [bakery, cafe], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "Tu-Su 08:00-17:00", why: "Cakes at the foot of the castle path" }
