name: Mendoza
depth: short
country: AR
region: latin-america
timeZone: America/Argentina/Mendoza
at: [-32.8897, -68.8445]
categories: [city]
tagline: Malbec watered by Andean snow
expect: >-
  A desert city made shady by irrigation ditches, with wide pavements for eating out and wineries half an hour south.
  Cellars need bookings, and two or three make a full day. Shops close for a long siesta and dinner starts at nine. Mind the open channels at every kerb.
highlights: [A long lunch among the vines, Hot pools in a river gorge, Late tables on Arístides]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [3, 4]
climate:
  highC: [33, 31, 28, 23, 19, 16, 15, 19, 22, 26, 29, 32]
  lowC: [19, 18, 16, 11, 7, 3, 2, 4, 8, 12, 15, 18]
  rainDays: [4, 4, 3, 2, 1, 1, 1, 1, 2, 2, 2, 3]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: taxi, kmh: 28, accessMinutes: 7, advice: "Use an app car or hire a driver for tastings. Buses and the tram to Maipú take a SUBE card." }
areas:
  - { name: Centro, at: [-32.8890, -68.8440], stay: true, about: "Five squares planned after the earthquake of 1861." }
  - { name: The Park, at: [-32.8900, -68.8750], about: "Planted woodland climbing to the foothills." }
  - { name: Maipú, at: [-32.9680, -68.7680], about: "Old wineries and olive groves." }
  - { name: Luján de Cuyo, at: [-33.0100, -68.8700], stay: true, about: "The heartland of Malbec." }
  - { name: Agrelo, at: [-33.1620, -68.9150], about: "Open vineyards facing the high peaks." }
  - { name: Cacheuta, at: [-33.0200, -69.1170], about: "A spa hamlet in the Mendoza river gorge." }
hubs:
  - { name: El Plumerillo Airport, is: airport, code: MDZ, at: [-32.8280, -68.7990], by: taxi, minutes: 20, how: "Metered taxis and fixed-price cars wait at the door." }
  - { name: Mendoza bus terminal, is: coach, at: [-32.8950, -68.8300], by: taxi, minutes: 10, how: "Snow on the pass can cancel coaches from Santiago in winter." }
dishes:
  - { name: asado, for: meal, about: "Ribs, sausages and sweetbreads cooked slowly over embers." }
  - { name: empanadas mendocinas, for: snack, about: "Baked pasties of beef, plenty of onion and an olive." }
  - { name: Malbec, for: drink, about: "The dark, plummy red that does better here than in France." }
sights:
  - { name: Catena Zapata, is: activity, area: Agrelo, at: [-33.1620, -68.9150], fame: 5, minutes: 110, tags: [food, architecture, views], setting: mixed, price: 4, hours: "Mo-Fr 09:30-16:30", book: required, kids: no,
      why: "Tasting inside a Maya pyramid", about: "The family that pioneered high-altitude Malbec is booked up weeks ahead." }
  - { name: General San Martín Park, is: park, area: The Park, at: [-32.8868, -68.8625], fame: 5, minutes: 100, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A rowing lake behind Scottish gates", about: "Every tree and rose bed depends on channelled meltwater." }
  - { name: Bodega Lagarde, is: activity, area: Luján de Cuyo, at: [-33.0150, -68.8730], fame: 4, minutes: 90, tags: [food, history], setting: mixed, price: 3, hours: "Mo-Sa 10:00-16:30", book: required, kids: dull,
      why: "Vines planted in 1906", about: "Sparkling wine is still turned by hand in its adobe sheds." }
  - { name: Trapiche, is: activity, area: Maipú, at: [-32.9710, -68.7470], fame: 4, minutes: 90, tags: [food, architecture], setting: mixed, price: 3, hours: "10:00-16:30", book: required, kids: dull,
      why: "A Florentine winery with a rail spur", about: "The brick building of 1912 has wooden floors laid for rolling barrels." }
  - { name: Bodegas López, is: activity, area: Maipú, at: [-32.9620, -68.7880], fame: 3, minutes: 80, tags: [food, history], setting: indoor, price: 2, hours: "Mo-Sa 10:00-16:00", book: advised, kids: dull,
      why: "Old-style reds from enormous casks", about: "It is a short walk from the end of the tram line." }
  - { name: Cerro de la Gloria, is: viewpoint, area: The Park, at: [-32.8880, -68.8915], fame: 4, minutes: 50, tags: [views, history], setting: outdoor, price: 0, hours: "08:30-18:30", effort: moderate, everyDay: true,
      why: "A bronze army crossing the Andes", about: "The friezes show townspeople giving up their jewels to equip San Martín." }
  - { name: Cacheuta thermal park, is: spa, area: Cacheuta, at: [-33.0200, -69.1170], fame: 4, minutes: 210, tags: [wellness, nature], setting: mixed, price: 2, hours: "10:00-18:00", book: advised, kids: great,
      why: "Warm terraces between bare mountains", about: "Families bring meat for the grills, while the hotel spa nearby is for adults." }
  - { name: Plaza Independencia, is: square, area: Centro, at: [-32.8897, -68.8445], fame: 4, minutes: 30, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Fountains and evening craft stalls", about: "Four blocks were left open as a refuge from the next tremor." }
  - { name: Plaza España, is: square, area: Centro, at: [-32.8930, -68.8420], fame: 3, minutes: 20, tags: [art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Benches in Andalusian tile", about: "A ceramic frieze pairs Don Quixote with the gaucho Martín Fierro." }
  - { name: Museo del Área Fundacional, is: museum, area: Centro, at: [-32.8797, -68.8278], fame: 3, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00",
      why: "The floor of the city that fell", about: "Excavations expose the colonial town hall under a later slaughterhouse." }
  - { name: Mercado Central, is: market, area: Centro, at: [-32.8853, -68.8415], fame: 3, minutes: 35, tags: [food], setting: indoor, price: 0, hours: "Mo-Sa 09:00-13:30,17:00-20:30", best: morning,
      why: "Olives, hams and spices by the scoop", about: "It has traded on Avenida Las Heras since the 1880s." }
  - { name: Avenida Arístides Villanueva, is: nightlife, area: Centro, at: [-32.8918, -68.8555], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "19:00-02:00", best: evening,
      why: "Vermouth and beer for a change", about: "Tables cover the pavements from Belgrano up to the park." }
eateries:
  - { name: Azafrán, area: Centro, at: [-32.8887, -68.8492], cuisine: [argentine], price: 4, serves: [dinner], hours: "Tu-Sa 19:00-23:00", book: required, kids: dull, why: "Regional tasting menus, deep cellar" }
  - { name: La Marchigiana, area: Centro, at: [-32.8845, -68.8418], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,20:00-23:30", why: "One family's lasagne since 1950" }
  - { name: Anna Bistró, area: Centro, at: [-32.8828, -68.8510], cuisine: [french, argentine], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-23:30", why: "A garden kitchen that skips siesta" }
  - { name: Casa de Campo, area: Maipú, at: [-32.9625, -68.7565], cuisine: [argentine], price: 2, serves: [lunch], hours: "12:00-16:00", why: "Clay-oven rabbit on the wine road" }
