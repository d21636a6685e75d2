import { entriesOf } from './language';

/** Each English name, then what tickets in other languages print. */
const OTHER_NAMES = `vienna/wien/vienne/viena, munich/munchen/muenchen/monaco di baviera, cologne/koln/koeln,
  nuremberg/nurnberg/nuernberg, hamburg/hambourg/hamburgo/amburgo, frankfurt/francfort/francoforte,
  berlin/berlino, dusseldorf/duesseldorf, stuttgart/stoccarda, hanover/hannover, zurich/zuerich/zurigo,
  geneva/geneve/genf/ginebra/ginevra, basel/bale/basilea, lucerne/luzern, bern/berne, rome/roma/rom,
  milan/milano/mailand, florence/firenze/florenz/florencia, venice/venezia/venedig/venise/venecia,
  naples/napoli/neapel/napoles, turin/torino, genoa/genova/genua/genes, padua/padova, bolzano/bozen,
  palermo/palerme, bologna/bologne/bolonia, lisbon/lisboa/lissabon/lisbonne/lisbona, porto/oporto,
  seville/sevilla/siviglia, barcelona/barcelone/barcellona, ibiza/eivissa, palma/palma de mallorca/mallorca,
  london/londres/londra, edinburgh/edimbourg/edimburgo, dublin/dublino, dover/douvres, paris/parigi,
  nice/nizza/niza, marseille/marsella/marsiglia, lyon/lione, strasbourg/strassburg,
  brussels/bruxelles/brussel/bruselas, antwerp/antwerpen/anvers, bruges/brugge, ghent/gent,
  the hague/den haag, prague/praha/prag/praga, warsaw/warszawa/warschau/varsovie/varsovia/varsavia,
  krakow/krakau/cracovie/cracovia, copenhagen/kobenhavn/kopenhagen/copenhague/copenaghen,
  gothenburg/goteborg, stockholm/estocolmo/stoccolma, athens/athen/athenes/atenas/atene,
  piraeus/piraus/pireo, heraklion/iraklio, rhodes/rhodos/rodi, corfu/korfu, bucharest/bucuresti/bukarest,
  belgrade/beograd, cairo/kairo/le caire/el cairo, marrakesh/marrakech/marrakesch, tangier/tanger,
  algiers/alger, new york/nueva york, mexico city/ciudad de mexico, havana/la habana, beijing/peking/pekin,
  tokyo/tokio, singapore/singapur/singapour, cape town/kapstadt/le cap, istanbul/estambul,
  minneapolis/mpls, bengaluru/bangalore, mumbai/bombay, kolkata/calcutta, kochi/cochin, ho chi minh city/saigon`;

export const ENGLISH_TOWN_NAMES = new Map(
  entriesOf(OTHER_NAMES).flatMap((entry) => {
    const [english = '', ...others] = entry.split('/');
    return others.map((other) => [other, english] as const);
  }),
);

/** Cities whose name alone does not say which airport is meant. */
export const MANY_AIRPORT_CITIES = new Set(
  entriesOf(`london, paris, new york, tokyo, rome, milan, chicago, washington, moscow, istanbul, osaka, seoul,
    shanghai, beijing, bangkok, sao paulo, rio de janeiro, buenos aires, houston, dallas, tenerife, belfast`),
);
