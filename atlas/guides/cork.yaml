name: Cork
aka: [Corcaigh]
depth: short
country: IE
region: europe
timeZone: Europe/Dublin
at: [51.8980, -8.4735]
categories: [city]
tagline: A market town between two channels
expect: "Ireland's second city sits on an island in the Lee, with steep terraces on either side and a high opinion of its own food. It is workaday to look at and good company at night, with Blarney and Cobh a short ride away. The Crawford gallery is closed for rebuilding."
highlights: [Grazing through the English Market, Ringing the Shandon bells, Kissing the Blarney Stone]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [9, 9, 11, 13, 15, 18, 19, 19, 17, 14, 11, 9]
  lowC: [3, 3, 4, 5, 8, 10, 12, 12, 10, 8, 5, 4]
  rainDays: [16, 13, 13, 11, 12, 10, 11, 12, 11, 15, 15, 16]
closingDays: Dec 25,Dec 26 off
transport: { mode: bus, kmh: 17, accessMinutes: 13, advice: "Walk the centre. A Leap card covers bus 215 to Blarney and the train to Fota and Cobh.", links: [[Cobh, City centre, train, 45], [Fota, City centre, train, 35], [Fota, Cobh, train, 25]] }
areas:
  - { name: City centre, aka: [Shandon], at: [51.8985, -8.4760], stay: true, about: "The flat island and the hills that face it." }
  - { name: Blarney, at: [51.9310, -8.5690], about: "A mill village eight kilometres north-west." }
  - { name: Cobh, at: [51.8505, -8.2960], about: "The emigrants' port on the great harbour." }
  - { name: Fota, at: [51.8920, -8.3100], about: "An island estate on the Cobh line." }
hubs:
  - { name: Cork Airport, is: airport, code: ORK, at: [51.8490, -8.4890], by: bus, minutes: 30, how: "Buses 225 and 226 run to the bus station." }
  - { name: Cork Kent station, is: station, at: [51.9017, -8.4580], by: walk, minutes: 17, how: "Follow MacCurtain Street to St Patrick's Bridge." }
dishes:
  - { name: spiced beef, for: meal, about: "Cured with allspice and cloves, and sliced cold." }
  - { name: Clonakilty black pudding, for: meal, about: "A crumbly beef and oatmeal pudding." }
  - { name: Cork stout, for: drink, about: "Ask for Murphy's or Beamish instead of the Dublin one." }
sights:
  - { name: English Market, is: market, area: City centre, at: [51.8977, -8.4745], fame: 5, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 08:00-18:00", best: morning,
      why: "Fish, tripe and cheese since 1788", about: "Family stalls fill a covered hall round a cast-iron fountain." }
  - { name: Blarney Castle, is: castle, area: Blarney, at: [51.9291, -8.5709], fame: 5, minutes: 170, tags: [history, nature], setting: outdoor, price: 2, hours: "09:00-17:00", daylight: true, best: morning, kids: great, effort: moderate,
      why: "Lean backwards for eloquence", about: "The queue for the stone can be long, and the gardens are the better half." }
  - { name: Shandon Bells, aka: [Church of St Anne], is: viewpoint, area: City centre, at: [51.9033, -8.4762], fame: 4, minutes: 45, tags: [views, music], setting: mixed, price: 1, hours: "Mo-Sa 11:00-15:00", kids: great, effort: moderate,
      why: "Play a tune to the whole city", about: "Ropes and song sheets wait on the way up the salmon-topped tower." }
  - { name: Cork City Gaol, is: museum, area: City centre, at: [51.8995, -8.4990], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 2, hours: "10:00-16:00",
      why: "Cold cells with real graffiti", about: "The castle-like prison held petty thieves and later republicans." }
  - { name: Cobh waterfront and cathedral, aka: [St Colman's Cathedral], is: quarter, area: Cobh, at: [51.8515, -8.2937], fame: 4, minutes: 80, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate, daylight: true,
      why: "Titanic's last port of call", about: "Painted houses step up the hill beneath an enormous spire." }
  - { name: Spike Island ferry and tour, is: boat, area: Cobh, at: [51.8497, -8.2945], fame: 3, minutes: 210, tags: [history], setting: mixed, price: 3, hours: "Apr-Oct 12:00-15:30", book: required,
      why: "A star fort turned convict depot", about: "Boats from Kennedy Pier cross to a prison that closed only in 2004." }
  - { name: Fota Wildlife Park, is: zoo, area: Fota, at: [51.8915, -8.3100], fame: 3, minutes: 170, tags: [animals], setting: outdoor, price: 2, hours: "09:30-16:30", kids: great,
      why: "Cheetahs and giraffes by the railway", about: "Lemurs and wallabies roam beside the paths." }
  - { name: University College Cork, aka: [Honan Chapel], is: landmark, area: City centre, at: [51.8935, -8.4920], fame: 3, minutes: 50, tags: [architecture, history], setting: mixed, price: 0, hours: "Mo-Sa 09:00-17:00",
      why: "Ogham stones and Harry Clarke glass", about: "A limestone quadrangle stands above the south channel." }
  - { name: The Glucksman, is: gallery, area: City centre, at: [51.8947, -8.4903], fame: 2, minutes: 45, tags: [art], setting: indoor, price: 0, hours: "Tu-Sa 11:00-17:00; Su 14:00-17:00",
      why: "A timber gallery in the treetops", about: "Themed shows of new art change three times a year." }
  - { name: Elizabeth Fort, is: castle, area: City centre, at: [51.8945, -8.4780], fame: 3, minutes: 35, tags: [history, views], setting: outdoor, price: 0, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Free ramparts over the rooftops", about: "It has been a barracks, a women's prison and a police station." }
  - { name: St Fin Barre's Cathedral, is: church, area: City centre, at: [51.8944, -8.4805], fame: 3, minutes: 35, tags: [architecture, religion], setting: indoor, price: 1, hours: "Mo-Sa 10:00-13:00,14:00-17:00",
      why: "Three spires and a golden angel", about: "William Burges designed every carving and window." }
  - { name: Sin É, is: nightlife, area: City centre, at: [51.9018, -8.4712], fame: 3, minutes: 80, tags: [music, nightlife], setting: indoor, price: 1, hours: "18:00-23:30", best: evening, kids: no,
      why: "Candlelit trad on Coburg Street", about: "Sessions start early in a pub papered with old posters." }
eateries:
  - { name: Farmgate Café, area: City centre, at: [51.8978, -8.4740], cuisine: [irish], price: 2, serves: [breakfast, lunch], hours: "Tu-Sa 09:00-15:30",
      why: "Lunch from the stalls downstairs" }
  - { name: Market Lane, area: City centre, at: [51.8983, -8.4680], cuisine: [irish], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30",
      why: "A busy bistro with its own beer" }
  - { name: Paradiso, area: City centre, at: [51.8968, -8.4835], cuisine: [vegetarian], price: 4, serves: [dinner], diets: [vegetarian, vegan], hours: "Tu-Sa 17:00-22:00", book: required,
      why: "Serious vegetable cooking since 1993" }
  - { name: Isaacs, area: City centre, at: [51.9015, -8.4665], cuisine: [irish], price: 3, serves: [dinner], hours: "Tu-Sa 17:30-21:00",
      why: "A warehouse room on MacCurtain Street" }
