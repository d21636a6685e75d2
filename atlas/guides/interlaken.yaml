name: Interlaken
aka: [Jungfrau Region, Bernese Oberland, Berner Oberland]
depth: full
country: CH
region: europe
timeZone: Europe/Zurich
at: [46.6863, 7.8580]
categories: [adventure]
rhythm: nature
tagline: Two lakes below the Eiger
expect: >-
  Interlaken is a hotel town and railway junction, and the point of it is the valleys behind, where trains and cable cars climb to the glaciers.
  Mountain fares are very high, so price a pass and check the summit webcams before setting off.
  High paths are clear from late June to mid-October, and many lifts and village restaurants shut in April, May and November.
highlights: [The train through the Eiger to Jungfraujoch, Waterfalls in Lauterbrunnen, The walk from First to Bachalpsee, A steamer on Lake Brienz]
bestMonths: [6, 7, 8, 9]
nights: [3, 6]
climate:
  highC: [3, 5, 11, 15, 19, 22, 24, 24, 19, 14, 8, 4]
  lowC: [-3, -3, 0, 4, 8, 11, 13, 13, 9, 5, 1, -2]
  rainDays: [10, 9, 10, 10, 13, 14, 13, 13, 10, 9, 10, 10]
transport:
  mode: train
  kmh: 30
  accessMinutes: 14
  advice: >-
    Trains leave Interlaken Ost half-hourly and divide for Lauterbrunnen and Grindelwald, so board the right half. Your hotel's guest card covers local buses.
    A Half Fare Card or Berner Oberland Pass soon pays for itself. Wengen and Mürren have no road.
  links: [[Interlaken, Grindelwald, train, 50], [Interlaken, Lauterbrunnen, train, 40], [Interlaken, Mürren, train, 70], [Interlaken, Wengen, train, 55], [Lauterbrunnen, Mürren, cable-car, 30], [Lauterbrunnen, Wengen, train, 25], [Lauterbrunnen, Grindelwald, train, 50], [Mürren, Wengen, train, 55], [Mürren, Grindelwald, train, 80], [Wengen, Grindelwald, train, 65], [Interlaken, Lake Thun, bus, 30], [Interlaken, Brienz, train, 45], [Brienz, Grindelwald, train, 85], [Brienz, Lauterbrunnen, train, 75], [Brienz, Wengen, train, 90], [Brienz, Mürren, train, 105], [Lake Thun, Mürren, train, 100], [Lake Thun, Wengen, train, 85], [Lake Thun, Lauterbrunnen, train, 65], [Lake Thun, Grindelwald, train, 80]]
areas:
  - { name: Interlaken, aka: [Unterseen, Matten, Wilderswil], at: [46.6863, 7.8580], stay: true, about: "Grand hotels, hostels and watch shops between two stations." }
  - { name: Grindelwald, at: [46.6243, 8.0340], stay: true, about: "A large, busy resort right under the Eiger's north face." }
  - { name: Lauterbrunnen, at: [46.5960, 7.9080], stay: true, about: "One street on the floor of a cliff-walled valley." }
  - { name: Mürren, at: [46.5590, 7.8925], stay: true, about: "Chalets on a ledge opposite the Jungfrau." }
  - { name: Wengen, at: [46.6055, 7.9215], stay: true, about: "A sunny, car-free terrace reached by rack railway." }
  - { name: Brienz, at: [46.7545, 8.0380], about: "A woodcarvers' village at the far end of the greener lake." }
  - { name: Lake Thun, at: [46.6845, 7.7820], about: "The steep north shore, served by bus 21 and the boats." }
hubs:
  - { name: Interlaken Ost station, is: station, at: [46.6905, 7.8690], by: walk, minutes: 14, how: "Walk west along the Höheweg, or take any town bus." }
  - { name: Interlaken West station, is: station, at: [46.6827, 7.8514], by: walk, minutes: 8, how: "Trains from Bern call here first, at the end of Bahnhofstrasse." }
  - { name: Zurich Airport, is: airport, code: ZRH, at: [47.4504, 8.5624], by: train, minutes: 150, how: "Trains leave from under the terminal, direct or with a change in Bern." }
dishes:
  - { name: cheese fondue, for: meal, about: "Cheese melted with white wine and kirsch, for dipping bread." }
  - { name: rösti, for: meal, about: "A fried cake of grated potato, topped with egg, cheese or bacon." }
  - { name: Älplermagronen, for: meal, about: "Herdsmen's macaroni with potato, cream and onions, and apple sauce beside it." }
  - { name: meringues with cream, for: snack, diets: [vegetarian], about: "Nearby Meiringen claims to have invented them." }
  - { name: Rugenbräu, for: drink, about: "The lager brewed at the edge of town since 1866." }
sights:
  - { name: Jungfraujoch trip, aka: [Top of Europe, Jungfrau Railway], is: ride, area: Grindelwald, at: [46.6250, 8.0190], fame: 5, minutes: 270, tags: [views, nature], setting: mixed, price: 4, hours: "08:00-17:00", best: morning, book: required, kids: great,
      why: "Europe's highest station, in the ice", about: "From Grindelwald Terminal a gondola and a tunnel railway climb to 3,454 metres, above the Aletsch Glacier.", tip: "Seat reservations are compulsory in summer. Bring a coat and sunglasses." }
  - { name: Staubbach Falls, aka: [Staubbachfall], is: nature, area: Lauterbrunnen, at: [46.5897, 7.9075], fame: 5, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7",
      why: "A 297-metre fall behind the village", about: "The stream blows to mist on its way down, and a level lane continues up the valley." }
  - { name: Grindelwald First, aka: [First Cliff Walk], is: ride, area: Grindelwald, at: [46.6252, 8.0418], fame: 5, minutes: 240, tags: [views, adventure, nature], setting: outdoor, price: 4, hours: "08:30-16:15; Jun-Sep 08:00-17:30; Oct 26-Dec 5 off", kids: great, effort: moderate,
      why: "A cliff walkway and a mirror lake", about: "The gondola reaches a steel gangway, zip lines and the summer path to Bachalpsee, an hour away." }
  - { name: Harder Kulm, is: viewpoint, area: Interlaken, at: [46.6912, 7.8657], fame: 4, minutes: 100, tags: [views], setting: outdoor, price: 3, hours: "Apr 15-Oct 20 09:10-21:00; Oct 21-Nov 25 09:10-17:00", best: sunset,
      why: "Both lakes and the three big peaks", about: "A ten-minute funicular climbs to a platform jutting over the town." }
  - { name: Schilthorn, aka: [Piz Gloria], is: ride, area: Mürren, at: [46.5574, 7.8915], fame: 4, minutes: 180, tags: [views, adventure], setting: mixed, price: 4, hours: "08:30-16:30; Apr 18-Apr 26,Nov 5-Nov 30 off", best: morning,
      why: "Blofeld's revolving summit lair", about: "Cable cars rise from Mürren to 2,970 metres, with a cliff walkway at Birg on the way.", tip: "Maintenance dates change from year to year." }
  - { name: Trümmelbach Falls, is: nature, area: Lauterbrunnen, at: [46.5692, 7.9135], fame: 4, minutes: 70, tags: [nature], setting: mixed, price: 2, hours: "Apr 10-Oct 09:00-17:00", effort: moderate,
      why: "Glacier water roaring inside a cliff", about: "A lift and wet stairways pass ten cascades within the rock.", tip: "Children under four are not admitted." }
  - { name: Lake Brienz cruise, is: boat, area: Interlaken, at: [46.6917, 7.8693], fame: 4, minutes: 170, tags: [views, nature], setting: mixed, price: 3, hours: "Apr 10-Oct 15 09:00-18:00", kids: great,
      why: "Turquoise water by paddle steamer", about: "Boats from behind the Ost station call at Iseltwald and Giessbach on the way to Brienz and back." }
  - { name: Tandem paragliding, is: activity, area: Interlaken, at: [46.6862, 7.8590], fame: 4, minutes: 90, tags: [adventure, views], setting: outdoor, price: 4, hours: "09:00-16:30", book: advised,
      why: "Glide down into the middle of town", about: "Pilots drive you up to Beatenberg for a flight of about a quarter of an hour." }
  - { name: Mürren to Gimmelwald walk, is: hike, area: Mürren, at: [46.5590, 7.8925], fame: 4, minutes: 110, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Downhill to a dairy farmers' hamlet", about: "A paved lane drops through hay meadows, and the cable car brings you back." }
  - { name: Männlichen Panorama Trail, is: hike, area: Wengen, at: [46.6063, 7.9228], fame: 4, minutes: 210, tags: [views, nature], setting: outdoor, price: 4, hours: "Jun 20-Oct 15 08:30-17:00", kids: great,
      why: "An easy path straight at the Eiger", about: "Ride up from Wengen, stroll to Kleine Scheidegg and return by train." }
  - { name: Schynige Platte Railway, is: ride, area: Interlaken, at: [46.6657, 7.8695], fame: 3, minutes: 270, tags: [views, nature, history], setting: outdoor, price: 4, hours: "Jun 20-Oct 15 07:30-18:30",
      why: "An 1893 cog train to an alpine garden", about: "Wooden carriages grind up from Wilderswil to ridge walks and labelled mountain flowers." }
  - { name: St Beatus Caves, aka: [St. Beatus-Höhlen], is: nature, area: Lake Thun, at: [46.6845, 7.7815], fame: 3, minutes: 100, tags: [nature], setting: indoor, price: 2, hours: "Apr-Oct 09:00-17:30", kids: great, effort: moderate,
      why: "A kilometre of lit dragon's cave", about: "A path follows an underground stream from an entrance above terraced waterfalls." }
  - { name: Höhematte and the Höheweg, is: park, area: Interlaken, at: [46.6866, 7.8600], fame: 3, minutes: 40, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Alpenglow on the Jungfrau", about: "Hoteliers bought this meadow in the 1860s so that nobody could build in front of the view." }
  - { name: Unterseen old town, is: quarter, area: Interlaken, at: [46.6868, 7.8495], fame: 3, minutes: 45, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A quiet square across the Aare", about: "Wooden sluices, a medieval church tower and a few inns, five minutes from the crowds." }
  - { name: Ballenberg Open-Air Museum, aka: [Ballenberg], is: museum, area: Brienz, at: [46.7480, 8.0780], fame: 3, minutes: 240, tags: [history, architecture, animals], setting: mixed, price: 3, hours: "Apr 15-Oct 25 10:00-17:00", kids: great, effort: moderate,
      why: "A hundred farmhouses, with their crafts", about: "Buildings moved from all over Switzerland stand in woods with livestock and cheesemakers." }
  - { name: Giessbach Falls, is: nature, area: Brienz, at: [46.7345, 8.0230], fame: 3, minutes: 100, tags: [nature, views], setting: outdoor, price: 0, hours: "Apr 15-Oct 15 09:00-18:00", effort: moderate,
      why: "Fourteen cascades by a grand hotel", about: "Come by boat and an 1879 funicular, then walk up behind the water." }
  - { name: Brienz Rothorn Railway, is: ride, area: Brienz, at: [46.7552, 8.0385], fame: 3, minutes: 210, tags: [views, history], setting: outdoor, price: 4, hours: "Jun 10-Oct 20 08:30-17:30", book: advised, kids: great,
      why: "Steam engines pushing to 2,244 metres", about: "Little tilted locomotives take an hour over the climb from the lake." }
  - { name: Brunngasse, is: quarter, area: Brienz, at: [46.7568, 8.0255], fame: 2, minutes: 45, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Carved chalets and carvers' shops", about: "An eighteenth-century lane near the west end of Brienz's lakeside promenade." }
  - { name: Grindelwald Glacier Gorge, aka: [Gletscherschlucht], is: nature, area: Grindelwald, at: [46.6135, 8.0450], fame: 3, minutes: 65, tags: [nature], setting: outdoor, price: 2, hours: "May 20-Oct 09:30-17:30", kids: great,
      why: "Bounce on a net over the torrent", about: "Galleries and tunnels run into the cleft that the lower glacier left behind." }
  - { name: Wengen church terrace, is: viewpoint, area: Wengen, at: [46.6075, 7.9190], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The full length of the valley below", about: "Benches by the Reformed church look over Lauterbrunnen to the Breithorn." }
  - { name: Kunsthaus Interlaken, is: gallery, area: Interlaken, at: [46.6842, 7.8570], fame: 2, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Mar 15-Nov 15 We-Su 14:00-17:00", kids: dull,
      why: "Swiss art for a wet afternoon", about: "A small hall with a few exhibitions a year, closed between them." }
  - { name: Funky Chocolate Club, is: activity, area: Interlaken, at: [46.6848, 7.8563], fame: 2, minutes: 80, tags: [food], setting: indoor, price: 4, hours: "11:00-12:20,14:00-15:20,16:00-17:20", book: required, kids: great,
      why: "Temper and decorate your own bars", about: "Hands-on classes in English, with plenty of tasting." }
  - { name: Casino Kursaal, is: nightlife, area: Interlaken, at: [46.6885, 7.8580], fame: 2, minutes: 70, tags: [nightlife, architecture], setting: indoor, price: 1, hours: "16:00-02:00", best: evening, kids: no,
      why: "Roulette in the old spa hall", about: "A small gaming room occupies one wing of the 1859 assembly rooms; bring a passport." }
  - { name: Weissenau nature reserve, is: nature, area: Interlaken, at: [46.6700, 7.8300], fame: 2, minutes: 80, tags: [nature, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Reed beds and a castle ruin to climb", about: "A flat path follows the shore of Lake Thun from the ship canal to Neuhaus." }
eateries:
  - { name: Restaurant Laterne, area: Interlaken, at: [46.6850, 7.8680], cuisine: [swiss], price: 2, serves: [lunch, dinner], hours: "Tu-Su 11:30-14:00,17:30-22:00", why: "Rösti and fondue away from the strip" }
  - { name: Restaurant Bären, area: Interlaken, at: [46.6866, 7.8470], cuisine: [swiss], price: 3, serves: [dinner], hours: "We-Su 17:30-22:00", book: advised, why: "Sausage and rösti in a 1674 chalet" }
  - { name: Hüsi Bierhaus, area: Interlaken, at: [46.6860, 7.8535], cuisine: [pub, german], price: 2, serves: [dinner, drinks], hours: "16:00-23:00", why: "Schnitzel and a wall of beer taps" }
  - { name: Ox Restaurant & Grill, area: Interlaken, at: [46.6857, 7.8538], cuisine: [steak, swiss], price: 3, serves: [dinner], hours: "17:00-22:00", why: "Grilled meat on the market square" }
  - { name: Restaurant Taverne, area: Interlaken, at: [46.6885, 7.8635], cuisine: [swiss], price: 3, serves: [dinner], diets: [vegetarian], hours: "18:00-21:30", why: "Swiss classics at the oldest hotel" }
  - { name: Des Alpes, area: Interlaken, at: [46.6880, 7.8612], cuisine: [swiss], price: 2, serves: [lunch, dinner], hours: "11:00-22:00", why: "Raclette while the paragliders land" }
  - { name: Pizzeria Horn, area: Interlaken, at: [46.6878, 7.8535], cuisine: [pizza, italian], price: 2, serves: [dinner], diets: [vegetarian], hours: "We-Su 17:30-22:00", kids: great, book: advised, why: "Wood-fired pizza on Harderstrasse" }
  - { name: Velo Café, area: Interlaken, at: [46.6850, 7.8556], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian, vegan], hours: "09:00-16:00", why: "Bagels, bowls and proper coffee" }
  - { name: Little Thai, area: Interlaken, at: [46.6805, 7.8640], cuisine: [thai], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "We-Su 11:30-14:00,17:00-21:30", why: "Curries and craft beer in Matten" }
  - { name: Hotel Oberland restaurant, area: Lauterbrunnen, at: [46.5950, 7.9076], cuisine: [swiss], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:00; Nov-Dec 15 off", book: advised, why: "Many kinds of rösti on the terrace" }
  - { name: Airtime Café, area: Lauterbrunnen, at: [46.5953, 7.9075], cuisine: [cafe], price: 1, serves: [breakfast, lunch, snack], diets: [vegetarian], hours: "Fr-Mo 09:00-16:00; Nov-Dec 15 off", why: "Pies and brownies with base jumpers" }
  - { name: Weidstübli, area: Lauterbrunnen, at: [46.5880, 7.9105], cuisine: [swiss], price: 2, serves: [dinner], hours: "17:30-21:00; Nov-Dec 15 off", kids: great, why: "Campsite fondue under the falls" }
  - { name: Barry's, area: Grindelwald, at: [46.6238, 8.0390], cuisine: [swiss, grill], price: 3, serves: [lunch, dinner], hours: "12:00-22:00", why: "Cheese and grills in a mock barn" }
  - { name: Onkel Tom's, area: Grindelwald, at: [46.6247, 8.0440], cuisine: [pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "Fr-Su 17:00-21:30; Nov off", why: "Pizza and wine in a tiny hut" }
  - { name: Stägerstübli, area: Mürren, at: [46.5592, 7.8928], cuisine: [swiss], price: 2, serves: [lunch, dinner], hours: "11:30-20:30; Apr 15-May 15,Nov off", why: "The villagers' panelled dining room" }
  - { name: Restaurant Eiger Wengen, area: Wengen, at: [46.6052, 7.9213], cuisine: [swiss], price: 3, serves: [lunch, dinner], hours: "11:30-14:00,18:00-21:00; Apr 15-May,Nov off", why: "Fondue right by Wengen station" }
  - { name: Steinbock Brienz, area: Brienz, at: [46.7548, 8.0335], cuisine: [swiss], price: 3, serves: [lunch, dinner], hours: "Th-Mo 11:30-14:00,18:00-21:00; Feb off", why: "Lake fish in an inn of 1787" }
dayTrips:
  - { name: Bern, at: [46.9480, 7.4474], by: train, minutes: 65, around: tram, how: "Direct trains leave both Interlaken stations about twice an hour.", about: "The sandstone capital in a loop of the Aare.",
      sights: [
        { name: Bern old town and Zytglogge, aka: [Zytglogge], is: quarter, at: [46.9480, 7.4478], fame: 4, minutes: 100, tags: [history, architecture], setting: mixed, price: 0, hours: "24/7", why: "Six kilometres of covered arcades", about: "Painted fountains lead down from a clock whose figures perform just before the hour." },
        { name: Bear Park, aka: [BärenPark], is: zoo, at: [46.9480, 7.4596], fame: 3, minutes: 35, tags: [animals], setting: outdoor, price: 0, hours: "24/7", kids: great, why: "The city's emblem on the riverbank", about: "Brown bears roam a wooded slope, and sleep through most of the winter." },
        { name: Zentrum Paul Klee, is: gallery, at: [46.9490, 7.4742], fame: 3, minutes: 90, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00; Dec 24,Dec 25 off", why: "Klee under three steel waves", about: "Renzo Piano's museum rotates the largest collection of the artist's work." } ],
      eateries: [ { name: Altes Tramdepot, at: [46.9476, 7.4598], cuisine: [swiss, pub], price: 2, serves: [lunch, dinner], hours: "11:00-23:00", why: "A brewery beside the bears" } ] }
  - { name: Thun and Spiez, at: [46.7400, 7.6500], by: train, minutes: 40, how: "Trains follow the south shore; return by boat or bus 21 along the north.", about: "Three castles around the western lake.",
      sights: [
        { name: Thun Castle, is: castle, at: [46.7600, 7.6300], fame: 3, minutes: 80, tags: [history, views], setting: indoor, price: 2, hours: "Apr-Oct 10:00-17:00; Feb-Mar 13:00-16:00; Nov-Jan Su 13:00-16:00", effort: moderate, why: "A white keep with four turrets", about: "Covered stairs climb from the old town to a knights' hall of about 1200." },
        { name: Oberhofen Castle, is: castle, at: [46.7298, 7.6685], fame: 3, minutes: 75, tags: [history, architecture], setting: mixed, price: 2, hours: "May 15-Oct 20 Tu-Su 11:00-17:00", why: "A turret standing in the water", about: "A count's summer house, with a Turkish smoking room at the top of the keep." },
        { name: Spiez bay, is: quarter, at: [46.6893, 7.6875], fame: 3, minutes: 60, tags: [views, history], setting: outdoor, price: 0, hours: "24/7", daylight: true, why: "Vines, boats and a Romanesque church", about: "A castle terrace and a shore path below the station." } ] }
  - { name: Kandersteg, at: [46.4950, 7.6730], by: train, minutes: 70, how: "Change at Spiez; bus 230 links Kandersteg with Blausee.", about: "Two very blue lakes in the Kander valley.",
      sights: [
        { name: Oeschinen Lake, aka: [Oeschinensee], is: hike, at: [46.4972, 7.6825], fame: 4, minutes: 210, tags: [nature, views], setting: outdoor, price: 3, hours: "May 20-Oct 20 08:30-17:00", book: required, effort: moderate, why: "Cliffs dropping into a turquoise bowl", about: "A gondola and a half-hour walk lead to rowing boats and a stony shore." },
        { name: Blausee, is: nature, at: [46.5325, 7.6648], fame: 3, minutes: 60, tags: [nature], setting: outdoor, price: 2, hours: "09:00-17:00", kids: great, why: "Trout hanging in clear spring water", about: "A tiny lake lies in a wood full of mossy boulders." } ] }
